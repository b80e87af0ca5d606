import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { useFoodExamples } from '../../hooks/useFoods';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import type { ExampleFood } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { createSurfaceStyle } from '../common/Card';
import { Chip } from '../common/Chip';
import { Picture } from '../common/Picture';
import { QueryContent } from '../common/QueryContent';
import { ScrollingRow } from '../common/ScrollingRow';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { Touchable } from '../common/Touchable';

const ALL_CATEGORIES = { key: 'all', label: 'All' };
const TILE_MARGIN = SPACE.xs;

interface ExampleFoodGridProps extends PropsWithChildren {
  listRef: Ref<FlashListRef<ExampleFood>>;
  onSelect: (foodName: string) => void;
}

/** The picture grid and its category filter. `children` scroll with it, above it. */
export function ExampleFoodGrid({
  listRef,
  onSelect,
  children,
}: ExampleFoodGridProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const columnCount = useHasLargeText() ? 2 : 3;
  const examplesQuery = useFoodExamples();
  const [categoryKey, setCategoryKey] = useState(ALL_CATEGORIES.key);
  const foods = examplesQuery.data?.foods.filter(
    food => categoryKey === ALL_CATEGORIES.key || food.category === categoryKey,
  );

  return (
    <FlashList
      ref={listRef}
      data={foods}
      numColumns={columnCount}
      keyExtractor={food => food.key}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A result that appears above the grid must push it down.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN - TILE_MARGIN,
        paddingBottom: insets.bottom + SPACE.lg,
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader title="Example foods" />
          <QueryContent
            query={examplesQuery}
            skeleton={<Skeleton shapes={[44, 96, 96, 96]} />}
          >
            {({ categories }) => (
              <ScrollingRow role="radiogroup" aria-label="Category">
                {[ALL_CATEGORIES, ...categories].map(({ key, label }) => (
                  <Chip
                    key={key}
                    role="radio"
                    label={label}
                    isSelected={key === categoryKey}
                    onPress={() => setCategoryKey(key)}
                  />
                ))}
              </ScrollingRow>
            )}
          </QueryContent>
        </View>
      }
      renderItem={({ item: { label, pictureKey } }) => (
        <Touchable onPress={() => onSelect(label)} style={styles.tile}>
          <Picture pictureKey={pictureKey} size={42} />
          <AppText variant="smallStrong" align="center">
            {label}
          </AppText>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  header: { gap: SPACE.md, padding: TILE_MARGIN },
  tile: {
    ...createSurfaceStyle(colors),
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.sm,
    margin: TILE_MARGIN,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
}));
