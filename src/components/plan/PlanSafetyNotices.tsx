import type { ReactElement } from 'react';
import { usePlan } from '../../hooks/usePlan';
import { Banner } from '../common/Banner';
import { ExpandableNotice } from '../common/ExpandableNotice';
import { ShareDoctorSummaryButton } from '../settings/ShareDoctorSummaryButton';

/** The items that new answers ruled out, and the suggestion to see a doctor. */
export function PlanSafetyNotices(): ReactElement {
  const { data: plan } = usePlan();

  return (
    <>
      {plan?.safetyRemovals.map(({ id, title, explanation }) => (
        <Banner
          key={id}
          tone="caution"
          icon="shield-checkmark-outline"
          title={`Removed: ${title}`}
          message={explanation}
        />
      ))}
      {plan?.doctorSuggestion && (
        <ExpandableNotice
          notice={plan.doctorSuggestion}
          isExpandedByDefault={plan.doctorNotice === null}
        >
          <ShareDoctorSummaryButton />
        </ExpandableNotice>
      )}
    </>
  );
}
