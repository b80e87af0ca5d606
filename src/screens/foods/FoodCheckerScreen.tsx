import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { StackHeader } from '../../components/common/StackHeader';
import { ExampleFoodGrid } from '../../components/foods/ExampleFoodGrid';
import { FoodCheckOutcome } from '../../components/foods/FoodCheckOutcome';
import { FoodSearchField } from '../../components/foods/FoodSearchField';
import { FoodSuggestionList } from '../../components/foods/FoodSuggestionList';
import { RecentFoodList } from '../../components/foods/RecentFoodList';
import { SPACE } from '../../constants/layout';
import { findFoodNameError } from '../../helpers/foodName';
import type { MainScreenProps } from '../../navigation/routes';
import type { ExampleFood } from '../../types/api.generated';

interface Search {
  text: string;
  stage: 'typing' | 'submitted' | 'spellingConfirmed';
}

export function FoodCheckerScreen({
  route,
}: MainScreenProps<'FoodChecker'>): ReactElement {
  const listRef = useRef<FlashListRef<ExampleFood>>(null);
  const [{ text, stage }, setSearch] = useState<Search>(
    route.params
      ? { text: route.params.query, stage: 'submitted' }
      : { text: '', stage: 'typing' },
  );
  const foodName = text.trim();
  const errorMessage = findFoodNameError(foodName);
  const isValid = errorMessage === undefined;
  const isTyping = stage === 'typing';

  function updateSearch(search: Search): void {
    setSearch(search);
    listRef.current?.scrollToTop();
  }

  function submitSearch(submittedText: string): void {
    Keyboard.dismiss();
    updateSearch({ text: submittedText, stage: 'submitted' });
  }

  return (
    <ScreenFrame
      header={
        <View style={styles.header}>
          <StackHeader title="Food checker" />
          <FoodSearchField
            text={text}
            errorMessage={isTyping ? undefined : errorMessage}
            onChangeText={newText =>
              updateSearch({ text: newText, stage: 'typing' })
            }
            onSubmit={() => submitSearch(text)}
          />
        </View>
      }
    >
      <ExampleFoodGrid listRef={listRef} onSelect={submitSearch}>
        {isValid && isTyping && (
          <FoodSuggestionList foodName={foodName} onSelect={submitSearch} />
        )}
        {isValid && !isTyping && (
          <FoodCheckOutcome
            request={{
              food: foodName,
              isSpellingConfirmed: stage === 'spellingConfirmed',
            }}
            onSelect={submitSearch}
            onConfirmSpelling={() =>
              updateSearch({ text, stage: 'spellingConfirmed' })
            }
          />
        )}
        {!isValid && <RecentFoodList onSelect={submitSearch} />}
      </ExampleFoodGrid>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md } });
