import type { ReactElement } from 'react';
import { useFoodSuggestions } from '../../hooks/useFoods';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Picture } from '../common/Picture';

const PICTURE_SIZE = 24;

interface FoodSuggestionListProps {
  foodName: string;
  onSelect: (foodName: string) => void;
}

/** What the user is typing, followed by the catalog foods that resemble it. */
export function FoodSuggestionList({
  foodName,
  onSelect,
}: FoodSuggestionListProps): ReactElement {
  const { data: suggestions = [] } = useFoodSuggestions(foodName);

  return (
    <ListCard>
      <ListRow
        title={`Check “${foodName}”`}
        titleColor="primary"
        leading={
          <Icon name="search-outline" size={PICTURE_SIZE} color="primary" />
        }
        onPress={() => onSelect(foodName)}
      />
      {suggestions.map(({ label, pictureKey }) => (
        <ListRow
          key={label}
          title={label}
          leading={<Picture pictureKey={pictureKey} size={PICTURE_SIZE} />}
          onPress={() => onSelect(label)}
        />
      ))}
    </ListCard>
  );
}
