import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import type { SavedIntake } from '../../types/api.generated';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { Icon } from '../common/Icon';
import { RowText } from '../common/RowText';
import { SectionHeader } from '../common/SectionHeader';
import { PictureTile } from '../common/Tile';

export function PlanPreview({ result }: SavedIntake): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { phases, focusAreas } = result;

  return (
    <>
      <SectionHeader title="Your three phases" />
      <Card style={styles.timeline}>
        {phases.map(({ key, title, purpose, pictureKey }, index) => (
          <View key={key} style={styles.phase}>
            <View style={styles.marker}>
              <PictureTile pictureKey={pictureKey} />
              {index < phases.length - 1 && <View style={styles.connector} />}
            </View>
            <View style={styles.details}>
              <View style={styles.titleRow}>
                <RowText title={title} subtitle={purpose} />
                {!hasLargeText && (
                  <Icon
                    name="lock-closed-outline"
                    size={18}
                    color="textMuted"
                  />
                )}
              </View>
              {index === 0 && (
                <ChipGroup style={styles.focusAreas}>
                  {focusAreas.map(focusArea => (
                    <Badge key={focusArea.key} label={focusArea.title} />
                  ))}
                </ChipGroup>
              )}
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  timeline: { gap: SPACE.xs },
  phase: { flexDirection: 'row', gap: SPACE.md },
  marker: { alignItems: 'center', gap: SPACE.xs },
  connector: {
    flexGrow: 1,
    width: 2,
    minHeight: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  details: { flex: 1, paddingTop: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  focusAreas: { gap: 6, paddingVertical: SPACE.sm },
}));
