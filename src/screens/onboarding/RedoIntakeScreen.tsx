import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { IconButton } from '../../components/common/IconButton';
import { InlineError } from '../../components/common/InlineError';
import { ScreenLoader } from '../../components/common/ScreenLoader';
import { FooterNote } from '../../components/onboarding/FooterNote';
import { IntakeFlow } from '../../components/onboarding/IntakeFlow';
import { useToast } from '../../context/ToastContext';
import { createRedoDraft } from '../../helpers/intakeDraft';
import { useIsSubscribed } from '../../hooks/useEntitlement';
import {
  useCurrentIntake,
  useIntakeClaim,
  useQuestions,
} from '../../hooks/useIntake';
import type { MainScreenProps } from '../../navigation/routes';
import { getErrorMessage } from '../../services/apiError';
import type { IntakeAnswers, Question } from '../../types/api.generated';

interface RedoIntakeFlowProps extends Pick<
  MainScreenProps<'RedoIntake'>,
  'navigation'
> {
  questions: Question[];
  savedAnswers: IntakeAnswers;
}

/** The draft is in memory only: nothing changes until it is saved. */
function RedoIntakeFlow({
  navigation,
  questions,
  savedAnswers,
}: RedoIntakeFlowProps): ReactElement {
  const showToast = useToast();
  const isSubscribed = useIsSubscribed();
  const claim = useIntakeClaim();
  const [initialDraft] = useState(() =>
    createRedoDraft(questions, savedAnswers),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);

  function closeScreen(): void {
    setIsConfirmingLeave(false);
    navigation.pop();
  }

  function requestLeave(): void {
    if (draft.id === initialDraft.id || claim.isPending) {
      closeScreen();
    } else {
      setIsConfirmingLeave(true);
    }
  }

  function handleSaved(): void {
    if (isSubscribed) {
      showToast('Your new plan starts today');
      navigation.popTo('Tabs', { screen: 'Plan' });
    } else {
      showToast('Your new result is saved');
      navigation.replace('Paywall');
    }
  }

  return (
    <>
      <IntakeFlow
        isRedo
        questions={questions}
        draft={draft}
        onChange={setDraft}
        onLeave={requestLeave}
        onExit={closeScreen}
        headerAction={
          <IconButton
            icon="close"
            accessibilityLabel="Close"
            onPress={requestLeave}
          />
        }
        saveAction={
          <>
            <InlineError
              message={claim.error && getErrorMessage(claim.error)}
            />
            <Button
              label={isSubscribed ? 'Start my new plan' : 'Save my result'}
              isBusy={claim.isPending}
              onPress={() =>
                claim.mutate(
                  { draft, planChoice: 'replace' },
                  { onSuccess: handleSaved },
                )
              }
            />
            <FooterNote>
              {isSubscribed
                ? 'You restart at day 1. Your history stays.'
                : 'This replaces your saved result.'}
            </FooterNote>
          </>
        }
      />
      <ConfirmationSheet
        isOpen={isConfirmingLeave}
        isDestructive
        title="Leave without saving?"
        message="The answers you just changed will be lost. Your plan and saved result stay as they are."
        confirmLabel="Leave"
        cancelLabel="Keep going"
        onConfirm={closeScreen}
        onClose={() => setIsConfirmingLeave(false)}
      />
    </>
  );
}

export function RedoIntakeScreen({
  navigation,
}: MainScreenProps<'RedoIntake'>): ReactElement {
  const questionsQuery = useQuestions();
  const intakeQuery = useCurrentIntake();

  return (
    <ScreenLoader query={questionsQuery} variant="intake">
      {questions => (
        <ScreenLoader query={intakeQuery} variant="intake">
          {intake => (
            <RedoIntakeFlow
              navigation={navigation}
              questions={questions}
              savedAnswers={intake.answers}
            />
          )}
        </ScreenLoader>
      )}
    </ScreenLoader>
  );
}
