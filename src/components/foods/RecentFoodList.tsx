import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { useRecentFoods } from '../../hooks/useFoods';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { createSurfaceStyle } from '../common/Card';
import { ScrollingRow } from '../common/ScrollingRow';
import { SectionHeader } from '../common/SectionHeader';
import { PictureTile } from '../common/Tile';
import { Touchable } from '../common/Touchable';
import { VERDICT_APPEARANCES } from './verdictAppearances';

export function RecentFoodList({
  onSelect,
}: {
  onSelect: (foodName: string) => void;
}): ReactElement | null {
  const styles = useStyles();
  const { data: foods = [] } = useRecentFoods();

  if (foods.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Recently checked" />
      <ScrollingRow>
        {foods.map(({ label, pictureKey, verdict }) => {
          const appearance = VERDICT_APPEARANCES[verdict];
          const { foreground, background } = TONE_COLORS[appearance.tone];
          return (
            <Touchable
              key={label}
              onPress={() => onSelect(label)}
              style={styles.card}
            >
              <PictureTile
                pictureKey={pictureKey}
                size={40}
                color={background}
              />
              <View>
                <AppText variant="smallStrong">{label}</AppText>
                <AppText variant="label" color={foreground}>
                  {appearance.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollingRow>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    ...createSurfaceStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingRight: SPACE.lg,
  },
}));
