import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { BRAND_COLORS } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { useToast } from '../../context/ToastContext';
import { describeStreak } from '../../helpers/todayText';
import type { CheckInRecord } from '../../helpers/trackingRecords';
import { useChangeEffect } from '../../hooks/useChangeEffect';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Logo } from '../common/Logo';
import { TextButton } from '../common/TextButton';
import { IconTile } from '../common/Tile';
import { PendingLabel } from '../common/PendingLabel';
import { ScoreTiles } from '../common/ScoreTiles';

const APPEARANCES = {
  checkedIn: {
    title: 'Checked in today',
    titleColor: 'text',
    subtitleColor: 'textMuted',
    actionColor: 'primary',
    illustration: <IconTile icon="checkmark-circle" />,
  },
  complete: {
    title: 'All done for today',
    titleColor: 'heroText',
    subtitleColor: 'heroMuted',
    actionColor: 'heroAccent',
    illustration: (
      <Animated.View entering={ZoomIn.duration(DURATION_MS.long)}>
        <Logo size={44} />
      </Animated.View>
    ),
  },
} as const;

interface CheckInSummaryProps {
  checkIn: CheckInRecord;
  streakDayCount: number;
  isRoutineComplete: boolean;
}

/** Both appearances have the same height, so the last log of the day moves no row. */
export const CheckInSummary = memo(function CheckInSummary({
  checkIn,
  streakDayCount,
  isRoutineComplete,
}: CheckInSummaryProps): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const appearance = APPEARANCES[isRoutineComplete ? 'complete' : 'checkedIn'];
  const showToast = useToast();
  // This card can be scrolled out of view when the last item is logged.
  useChangeEffect(isRoutineComplete, () => {
    if (isRoutineComplete) {
      showToast('That is everything for today');
    }
  });

  return (
    <Card style={isRoutineComplete && styles.completeCard}>
      <View style={styles.header}>
        {!hasLargeText && appearance.illustration}
        <View style={styles.titles}>
          <AppText variant="bodyStrong" color={appearance.titleColor}>
            {appearance.title}
          </AppText>
          <AppText variant="small" color={appearance.subtitleColor}>
            {describeStreak(streakDayCount)}
          </AppText>
        </View>
        <TextButton
          label="Edit"
          accessibilityLabel="Edit today’s check-in"
          color={appearance.actionColor}
          onPress={() => navigation.navigate('CheckIn', { date: checkIn.date })}
        />
      </View>
      <ScoreTiles scores={checkIn} />
      <PendingLabel
        isPending={checkIn.isPending}
        color={isRoutineComplete ? 'heroMuted' : 'info'}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  completeCard: {
    borderColor: BRAND_COLORS.ring,
    backgroundColor: BRAND_COLORS.backdrop,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
});
