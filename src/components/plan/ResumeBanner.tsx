import type { ReactElement } from 'react';
import { useLocalDay } from '../../context/LocalDayContext';
import { formatDate } from '../../helpers/dates';
import { getPauseStatus } from '../../helpers/planClock';
import { useResumeAction } from '../../hooks/useResumeAction';
import type { Plan } from '../../types/api.generated';
import { Banner } from '../common/Banner';

/** Renders nothing unless the plan clock is paused. */
export function ResumeBanner({ plan }: { plan: Plan }): ReactElement | null {
  const status = getPauseStatus(plan, useLocalDay().today);
  const resumeAction = useResumeAction();

  if (status.kind !== 'paused') {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="pause-circle"
      title="Your plan is paused"
      message={`It resumes by itself on ${formatDate(status.resumeDate, 'short')}`}
      action={{ label: 'Resume', ...resumeAction }}
    />
  );
}
