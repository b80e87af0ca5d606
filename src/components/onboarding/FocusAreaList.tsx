import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import type { IntakeFocusArea } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ChipGroup } from '../common/Chip';
import { ListCard } from '../common/ListCard';
import { PictureTile } from '../common/Tile';
import { IllustratedRow } from './IllustratedRow';

const RANK_SIZE = 20;

export function FocusAreaList({
  focusAreas,
}: {
  focusAreas: IntakeFocusArea[];
}): ReactElement {
  const styles = useStyles();
  return (
    <ListCard>
      {focusAreas.map((focusArea, index) => (
        <IllustratedRow
          key={focusArea.key}
          title={focusArea.title}
          text={focusArea.reason}
          illustration={
            <View>
              <PictureTile pictureKey={focusArea.pictureKey} />
              <View style={styles.rank}>
                <AppText
                  variant="label"
                  color="onPrimary"
                  allowFontScaling={false}
                >
                  {index + 1}
                </AppText>
              </View>
            </View>
          }
        >
          <ChipGroup style={styles.answers}>
            {focusArea.answerLabels.map(label => (
              <Badge key={label} label={label} tone="neutral" />
            ))}
          </ChipGroup>
        </IllustratedRow>
      ))}
    </ListCard>
  );
}

const useStyles = createStylesHook(colors => ({
  rank: {
    position: 'absolute',
    top: -6,
    left: -6,
    width: RANK_SIZE,
    height: RANK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  answers: { gap: SPACE.xs },
}));
