import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { AppText } from '../common/AppText';
import { ProgressMeter } from '../common/ProgressMeter';
import { StackHeader } from '../common/StackHeader';

interface IntakeProgressHeaderProps extends PropsWithChildren {
  sectionTitle: string;
  stepNumber: number;
  stepCount: number;
}

export function IntakeProgressHeader({
  sectionTitle,
  stepNumber,
  stepCount,
  children,
}: IntakeProgressHeaderProps): ReactElement {
  return (
    <StackHeader>
      <View accessible style={styles.progress}>
        <View style={styles.labels}>
          <AppText
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            variant="smallStrong"
            color="primary"
          >
            {sectionTitle}
          </AppText>
          <AppText
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            variant="small"
            color="textMuted"
          >
            Step {stepNumber} of {stepCount}
          </AppText>
        </View>
        <ProgressMeter fraction={stepNumber / stepCount} />
      </View>
      {children}
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
