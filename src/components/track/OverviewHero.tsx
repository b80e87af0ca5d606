import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { formatCount } from '../../helpers/text';
import { formatPercentage } from '../../helpers/trendText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueSelector } from '../../hooks/useSyncQueue';
import type { AdherenceReport, Trends } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { HeroCard, HeroTile, HeroTileRow } from '../common/HeroCard';
import { IconLine } from './IconLine';

interface OverviewHeroProps {
  trends: Trends;
  adherence: AdherenceReport;
  streakDayCount: number;
  checkInCount: number;
  dayCount: number;
}

export function OverviewHero({
  trends: { overview, patterns },
  adherence,
  streakDayCount,
  checkInCount,
  dayCount,
}: OverviewHeroProps): ReactElement {
  const isOnline = useIsOnline();
  const isOutdated = useQueueSelector(
    queue => !isOnline && queue.pendingWrites.length > 0,
  );
  const helpfulFinding = patterns.findings.find(
    ({ confidence, direction }) =>
      confidence === 'high' && direction === 'decrease',
  );
  const hasSupplements = adherence.supplements.length > 0;
  const { percentage } = hasSupplements ? adherence.overall : adherence.habits;
  const tiles = [
    {
      label: hasSupplements ? 'Adherence' : 'Habits',
      value: percentage === null ? 'Not yet' : formatPercentage(percentage),
    },
    { label: 'Streak', value: formatCount(streakDayCount, 'day') },
    {
      label: 'Check-ins',
      value: dayCount === 0 ? '0' : `${checkInCount} of ${dayCount}`,
    },
  ];

  return (
    <HeroCard style={styles.card}>
      <View style={styles.summary}>
        <AppText role="heading" variant="heading" color="heroText">
          {overview.title}
        </AppText>
        <AppText variant="small" color="heroMuted">
          {overview.message}
        </AppText>
        {helpfulFinding && (
          <IconLine icon="sparkles" variant="smallStrong" color="heroAccent">
            {helpfulFinding.title}: {helpfulFinding.summary.toLowerCase()}
          </IconLine>
        )}
        {isOutdated && (
          <IconLine icon="cloud-offline-outline" color="heroCaution">
            Averages and adherence will catch up when you are back online.
          </IconLine>
        )}
      </View>
      <HeroTileRow>
        {tiles.map(({ label, value }) => (
          <HeroTile key={label} label={label}>
            <AppText variant="bodyStrong" color="heroText">
              {value}
            </AppText>
          </HeroTile>
        ))}
      </HeroTileRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
  summary: { gap: 6, paddingHorizontal: SPACE.sm, paddingTop: SPACE.sm },
});
