import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { getAnswerText } from '../../helpers/intakeAnswers';
import {
  acknowledgeNotice,
  requiresAcknowledgment,
} from '../../helpers/intakeDraft';
import { openQuestion, openReview } from '../../helpers/intakeNavigation';
import { buildGoalTextNotice } from '../../helpers/intakeNotices';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { IntakeResult } from '../../types/api.generated';
import { IconButton } from '../common/IconButton';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { StackHeader } from '../common/StackHeader';
import { TextButton } from '../common/TextButton';
import { DoctorNoticeSheet } from './DoctorNoticeSheet';
import { ResultContent, ResultSkeleton } from './ResultContent';
import type { StepProps } from './stepProps';

const REVIEW_LABEL = 'Change answers';

function ReviewButton({ onPress }: { onPress: () => void }): ReactElement {
  return useHasLargeText() ? (
    <IconButton
      icon="create-outline"
      accessibilityLabel={REVIEW_LABEL}
      onPress={onPress}
    />
  ) : (
    <TextButton icon="create-outline" label={REVIEW_LABEL} onPress={onPress} />
  );
}

interface ResultStepProps extends StepProps {
  resultQuery: UseQueryResult<IntakeResult>;
  saveAction: ReactNode;
  isRedo: boolean;
}

export function ResultStep({
  questions,
  draft,
  onChange,
  headerAction,
  resultQuery,
  saveAction,
  isRedo,
}: ResultStepProps): ReactElement {
  const result = resultQuery.data;
  const goalTextNotice = result?.goalTextNotice
    ? buildGoalTextNotice(
        result.goalTextNotice,
        getAnswerText(draft.answers.goalText),
      )
    : null;

  if (
    goalTextNotice !== null &&
    requiresAcknowledgment(draft, goalTextNotice)
  ) {
    const goalTextIndex = questions.findIndex(({ key }) => key === 'goalText');
    return (
      <Screen>
        <ResultSkeleton />
        <DoctorNoticeSheet
          answerNotice={goalTextNotice}
          onAcknowledge={() =>
            onChange(acknowledgeNotice(draft, goalTextNotice))
          }
          onClose={() => onChange(openQuestion(draft, goalTextIndex))}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader>
          <ReviewButton onPress={() => onChange(openReview(draft))} />
          {headerAction}
        </StackHeader>
      }
      footer={result && saveAction}
    >
      <QueryContent query={resultQuery} skeleton={<ResultSkeleton />}>
        {loadedResult => (
          <ResultContent result={loadedResult} hasPhasePreview={!isRedo} />
        )}
      </QueryContent>
    </Screen>
  );
}
