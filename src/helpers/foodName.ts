import { findTextError } from './textValidation';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;

export function findFoodNameError(foodName: string): string | undefined {
  return foodName.length < MIN_NAME_LENGTH
    ? `Type at least ${MIN_NAME_LENGTH} characters.`
    : findTextError(foodName, MAX_NAME_LENGTH);
}
