import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Plan, PlanDay } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/HeroCard';
import { PhaseRing } from './PhaseRing';

const DEFAULT_HIGHLIGHT = 'Each check-in shapes your plan';

interface PlanDayHeroProps {
  plan: Plan;
  day: PlanDay;
  highlight: string | null;
}

export const PlanDayHero = memo(function PlanDayHero({
  plan,
  day,
  highlight,
}: PlanDayHeroProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <HeroCard style={!hasLargeText && styles.row}>
      <PhaseRing day={day} />
      <View style={[styles.text, !hasLargeText && styles.rowText]}>
        <AppText
          variant="smallStrong"
          color={day.isPaused ? 'heroMuted' : 'heroAccent'}
        >
          {day.isPaused ? 'Paused for now' : `This week: ${plan.weekTheme}`}
        </AppText>
        <AppText role="heading" variant="heading" color="heroText">
          {day.label}
        </AppText>
        <AppText variant="small" color="heroMuted">
          {highlight ?? DEFAULT_HIGHLIGHT}
        </AppText>
      </View>
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  text: { gap: 2 },
  rowText: { flex: 1 },
});
