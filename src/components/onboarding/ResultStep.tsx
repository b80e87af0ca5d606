import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { getAnswerText } from '../../helpers/intakeAnswers';
import {
  acknowledgeNotice,
  requiresAcknowledgment,
} from '../../helpers/intakeDraft';
import { openQuestion, openReview } from '../../helpers/intakeNavigation';
import { buildGoalTextNotice } from '../../helpers/intakeNotices';
import type { IntakeResult } from '../../types/api.generated';
import { HeaderChip } from '../common/HeaderChip';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { StackHeader } from '../common/StackHeader';
import { DoctorNoticeSheet } from './DoctorNoticeSheet';
import { ResultContent, ResultSkeleton } from './ResultContent';
import type { StepProps } from './stepProps';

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
          <View style={styles.actions}>
            <HeaderChip
              label="Change answers"
              icon="create-outline"
              onPress={() => onChange(openReview(draft))}
            />
            {headerAction}
          </View>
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.sm },
});
