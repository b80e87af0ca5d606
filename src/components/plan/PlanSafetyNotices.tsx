import type { ReactElement } from 'react';
import { usePlan } from '../../hooks/usePlan';
import { ExpandableNotice } from '../common/ExpandableNotice';
import { ShareDoctorSummaryButton } from '../settings/ShareDoctorSummaryButton';

/** The suggestion to see a doctor, and the items that new answers ruled out. */
export function PlanSafetyNotices(): ReactElement {
  const { data: plan } = usePlan();

  return (
    <>
      {plan?.doctorSuggestion && (
        <ExpandableNotice notice={plan.doctorSuggestion} isExpandedByDefault>
          <ShareDoctorSummaryButton />
        </ExpandableNotice>
      )}
      {plan?.safetyRemovals.map(({ id, title, explanation }) => (
        <ExpandableNotice
          key={id}
          notice={{
            level: 'precaution',
            title: `Removed: ${title}`,
            message: explanation,
          }}
          isExpandedByDefault
        />
      ))}
    </>
  );
}
