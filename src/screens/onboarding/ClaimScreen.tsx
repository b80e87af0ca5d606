import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccountHeader } from '../../components/auth/AccountHeader';
import { BrandedLoading } from '../../components/auth/BrandedLoading';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import type { IntakeDraft } from '../../helpers/intakeDraft';
import { useIntakeClaim } from '../../hooks/useIntake';
import { getErrorMessage } from '../../services/apiError';
import type { PlanChoiceInput } from '../../types/api.generated';
import { PlanChoiceScreen } from './PlanChoiceScreen';

interface ClaimProgressProps {
  draft: IntakeDraft;
  planChoice: PlanChoiceInput;
}

function ClaimProgress({
  draft,
  planChoice,
}: ClaimProgressProps): ReactElement {
  const claim = useIntakeClaim();

  function sendClaim(): void {
    claim.mutate({ draft, planChoice });
  }

  const sendFirstClaim = useEffectEvent(sendClaim);
  useEffect(() => sendFirstClaim(), []);

  if (claim.error === null) {
    return <BrandedLoading message="Saving your answers" />;
  }
  return (
    <Screen
      header={<AccountHeader />}
      footer={<Button label="Try again" icon="refresh" onPress={sendClaim} />}
    >
      <EmptyState
        tone="caution"
        icon="cloud-upload-outline"
        title="Not saved yet"
        message={`${getErrorMessage(claim.error)} Your answers are safe on this phone.`}
      />
    </Screen>
  );
}

interface ClaimScreenProps {
  draft: IntakeDraft;
  hasIntake: boolean;
}

/** Saves a submitted draft to the account that just signed in. */
export function ClaimScreen({
  draft,
  hasIntake,
}: ClaimScreenProps): ReactElement {
  // 'keep' starts the plan of an account that has none, and cannot replace one that another device just started.
  const [planChoice, setPlanChoice] = useState(
    draft.planChoice ?? (hasIntake ? null : 'keep'),
  );

  if (planChoice === null) {
    return <PlanChoiceScreen onChoose={setPlanChoice} />;
  }
  return <ClaimProgress draft={draft} planChoice={planChoice} />;
}
