import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { ScreenLoader } from '../../components/common/ScreenLoader';
import {
  EDUCATION_NOTE,
  FooterNote,
} from '../../components/onboarding/FooterNote';
import { IntakeFlow } from '../../components/onboarding/IntakeFlow';
import { useIsSignedIn } from '../../context/SessionContext';
import { useQuestions } from '../../hooks/useIntake';
import { useIntakeDraft } from '../../hooks/useIntakeDraft';
import type { OnboardingScreenProps } from '../../navigation/onboardingRoutes';

export function IntakeScreen({
  navigation,
}: OnboardingScreenProps<'Intake'>): ReactElement {
  const questionsQuery = useQuestions();
  const isSignedIn = useIsSignedIn();
  const [draft, setDraft] = useIntakeDraft();

  function submitDraft(): void {
    setDraft({ ...draft, isSubmitted: true });
    if (!isSignedIn) {
      navigation.navigate('Email', { purpose: 'saveResult' });
    }
  }

  return (
    <ScreenLoader query={questionsQuery} variant="intake">
      {questions => (
        <IntakeFlow
          questions={questions}
          draft={draft}
          onChange={setDraft}
          onLeave={() => navigation.pop()}
          onExit={() => navigation.popToTop()}
          saveAction={
            <>
              <Button
                label={isSignedIn ? 'Save my result' : 'Save with email'}
                icon={isSignedIn ? undefined : 'mail-outline'}
                onPress={submitDraft}
              />
              <FooterNote>{EDUCATION_NOTE}</FooterNote>
            </>
          }
        />
      )}
    </ScreenLoader>
  );
}
