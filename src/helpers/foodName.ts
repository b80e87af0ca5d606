const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;

/** Returns the message for a food name that is too short or too long, or null. */
export function validateFoodName(foodName: string): string | null {
  if (foodName.length < MIN_NAME_LENGTH) {
    return `Type at least ${MIN_NAME_LENGTH} characters.`;
  }
  if (foodName.length > MAX_NAME_LENGTH) {
    return `Keep this to ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  return null;
}
