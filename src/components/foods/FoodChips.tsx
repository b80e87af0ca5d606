import type { ReactElement } from 'react';
import type { FoodSummary } from '../../types/api.generated';
import { Chip, ChipGroup } from '../common/Chip';

interface FoodChipsProps {
  foods: FoodSummary[];
  onSelect: (foodName: string) => void;
}

export function FoodChips({ foods, onSelect }: FoodChipsProps): ReactElement {
  return (
    <ChipGroup>
      {foods.map(({ label, pictureKey }) => (
        <Chip
          key={label}
          label={label}
          pictureKey={pictureKey}
          onPress={() => onSelect(label)}
        />
      ))}
    </ChipGroup>
  );
}
