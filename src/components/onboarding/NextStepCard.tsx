import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import type { NextStep } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PictureTile } from '../common/Tile';

/** One thing to try today or, with a red flag, what to tell the doctor. */
export function NextStepCard({
  nextStep,
}: {
  nextStep: NextStep;
}): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isTip = nextStep.kind === 'try_today';

  return (
    <Card style={isTip && styles.tipCard}>
      <View style={styles.header}>
        {!hasLargeText && (
          <PictureTile
            pictureKey={nextStep.pictureKey}
            color={isTip ? 'surface' : 'infoTint'}
          />
        )}
        <View style={styles.text}>
          <AppText variant="smallStrong" color={isTip ? 'primary' : 'info'}>
            {isTip ? 'One thing to try today' : 'Your next step'}
          </AppText>
          <AppText role="heading" variant="heading">
            {nextStep.title}
          </AppText>
        </View>
      </View>
      <AppText color={isTip ? 'text' : 'textMuted'}>{nextStep.text}</AppText>
      {nextStep.talkingPoints.length > 0 && (
        <View style={styles.talkingPoints}>
          {nextStep.talkingPoints.map(talkingPoint => (
            <View key={talkingPoint} style={styles.talkingPoint}>
              <View style={styles.bullet}>
                <Icon name="chatbubble-outline" size={16} color="info" />
              </View>
              <AppText style={styles.text}>{talkingPoint}</AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  tipCard: {
    borderColor: colors.primaryTint,
    backgroundColor: colors.primaryTint,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
  talkingPoints: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.infoTint,
  },
  talkingPoint: { flexDirection: 'row', gap: SPACE.sm },
  bullet: { paddingTop: 3 },
}));
