import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { describeStoolType, STOOL_TYPES } from '../../constants/checkIn';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACE,
} from '../../constants/layout';
import type { CheckInFieldProps } from '../../hooks/useCheckInForm';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { createSurfaceStyle } from '../common/Card';
import { Chip, ChipGroup } from '../common/Chip';
import { Touchable } from '../common/Touchable';
import { FieldHeader } from './FieldHeader';
import { StoolShape } from './StoolShape';

const TILE_GAP = 3;
const MIN_SINGLE_ROW_WIDTH =
  STOOL_TYPES.length * (MIN_TOUCH_SIZE + TILE_GAP) -
  TILE_GAP +
  2 * SCREEN_MARGIN;

export const StoolField = memo(function StoolField({
  control,
  datePhrase,
}: CheckInFieldProps & { datePhrase: string }): ReactElement {
  const styles = useStyles();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  const { field: typeField } = useController({ control, name: 'stoolType' });
  const { field: noMovementField } = useController({
    control,
    name: 'hasNoBowelMovement',
  });

  function setAnswer(
    stoolType: number | null,
    hasNoBowelMovement: boolean,
  ): void {
    typeField.onChange(stoolType);
    noMovementField.onChange(hasNoBowelMovement);
  }

  return (
    <View style={styles.field}>
      <FieldHeader
        label="Stool type"
        hint={
          typeField.value === null
            ? 'Optional'
            : describeStoolType(typeField.value)
        }
      />
      <View role="radiogroup" aria-label="Stool type" style={styles.tiles}>
        {STOOL_TYPES.map(stoolType => {
          const isSelected = stoolType === typeField.value;
          return (
            <Touchable
              key={stoolType}
              role="radio"
              aria-label={describeStoolType(stoolType)}
              aria-checked={isSelected}
              onPress={() => setAnswer(isSelected ? null : stoolType, false)}
              style={[
                styles.tile,
                isSingleRow ? styles.singleRowTile : styles.wrappedTile,
                isSelected && styles.selectedTile,
              ]}
            >
              <StoolShape stoolType={stoolType} />
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                color={isSelected ? 'primary' : 'textMuted'}
              >
                {stoolType}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <ChipGroup>
        <Chip
          role="checkbox"
          label={`No bowel movement ${datePhrase}`}
          isSelected={noMovementField.value}
          onPress={() => setAnswer(null, !noMovementField.value)}
        />
      </ChipGroup>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  field: { gap: SPACE.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    ...createSurfaceStyle(colors),
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
  singleRowTile: { flex: 1 },
  wrappedTile: { width: '24%' },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));
