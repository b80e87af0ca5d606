import type { ReactElement } from 'react';
import { useLocalDay } from '../../context/LocalDayContext';
import { getPlanDay } from '../../helpers/planClock';
import { buildRoutine } from '../../helpers/routine';
import { findCheckIn } from '../../helpers/trackingRecords';
import type { TodayData } from '../../hooks/useTodayData';
import { PauseBanner } from '../plan/PauseBanner';
import { PlanSafetyNotices } from '../plan/PlanSafetyNotices';
import { WeeklyReviewBanner } from '../plan/WeeklyReviewBanner';
import { CheckInSection } from './CheckInSection';
import { HabitChecklist } from './HabitChecklist';
import { PlanDayHero } from './PlanDayHero';
import { ShortcutSection } from './ShortcutSection';
import { SupplementSection } from './SupplementSection';
import { YesterdaySection } from './YesterdaySection';

export function TodayContent({
  plan,
  history,
  supplements,
  logs,
  highlight,
}: TodayData): ReactElement {
  const { today, yesterday } = useLocalDay();
  const sources = { supplements, habits: plan.habits, logs };
  const routine = buildRoutine(sources, today);
  const isFirstDay = plan.version === 1 && plan.startDate >= today;

  return (
    <>
      <PlanDayHero
        plan={plan}
        day={getPlanDay(plan, today)}
        highlight={highlight}
      />
      <CheckInSection history={history} routine={routine} />
      <PlanSafetyNotices />
      <WeeklyReviewBanner />
      <SupplementSection plan={plan} routine={routine} />
      <PauseBanner />
      <HabitChecklist routine={routine} />
      {!isFirstDay && (
        <YesterdaySection
          key={yesterday}
          checkIn={findCheckIn(history, yesterday)}
          routine={buildRoutine(sources, yesterday)}
        />
      )}
      <ShortcutSection />
    </>
  );
}
