import { useState, type ReactElement, type ReactNode } from 'react';
import { openPreviousStep, openQuestion } from '../../helpers/intakeNavigation';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useDraftResult, useEraseDraft } from '../../hooks/useIntake';
import { getFieldErrors } from '../../services/apiError';
import type { IntakeExit, Question } from '../../types/api.generated';
import { ExitStep } from './ExitStep';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';
import type { StepProps } from './stepProps';

interface IntakeFlowProps extends StepProps {
  /** The primary action of the result. */
  saveAction: ReactNode;
  /** Whether the draft started from saved answers. */
  isRedo?: boolean;
  /** Called by Back on the first question. */
  onLeave: () => void;
  /** Called when the user dismisses the message of an answer that ends the intake. */
  onExit: () => void;
}

/** Returns the first question that a 422 response names. */
function findRejectedAnswer(
  questions: Question[],
  error: Error | null,
): { questionIndex: number; message: string | undefined } | undefined {
  const fields = getFieldErrors(error);
  return questions
    .map(({ key }, questionIndex) => ({
      questionIndex,
      message: fields[`answers.${key}`],
    }))
    .find(({ message }) => message !== undefined);
}

/** The questions, the result and the answer review, on one route. `draft` selects the step. */
export function IntakeFlow({
  saveAction,
  isRedo = false,
  onLeave,
  onExit,
  ...flowProps
}: IntakeFlowProps): ReactElement {
  const { questions, onChange } = flowProps;
  const resultQuery = useDraftResult(flowProps.draft);
  const eraseDraft = useEraseDraft();
  const [exit, setExit] = useState<IntakeExit | null>(null);

  const rejectedAnswer =
    flowProps.draft.view === 'result'
      ? findRejectedAnswer(questions, resultQuery.error)
      : undefined;
  const draft = rejectedAnswer
    ? openQuestion(flowProps.draft, rejectedAnswer.questionIndex)
    : flowProps.draft;
  const question = questions[draft.questionIndex];
  const stepProps = { ...flowProps, draft };

  function handleBack(): void {
    const previousDraft = openPreviousStep(questions, draft);
    if (previousDraft === null) {
      onLeave();
    } else {
      onChange(previousDraft);
    }
  }

  function handleExit(intakeExit: IntakeExit): void {
    setExit(intakeExit);
    void eraseDraft();
  }

  useBackInterceptor(exit === null ? handleBack : onExit, onLeave);

  if (exit !== null) {
    return <ExitStep exit={exit} onClose={onExit} />;
  }
  if (draft.view === 'result') {
    return (
      <ResultStep
        {...stepProps}
        resultQuery={resultQuery}
        saveAction={saveAction}
        isRedo={isRedo}
      />
    );
  }
  if (draft.view === 'review' || question === undefined) {
    return <ReviewStep {...stepProps} />;
  }
  return (
    <QuestionStep
      {...stepProps}
      question={question}
      serverErrorMessage={rejectedAnswer?.message}
      canSkipToReview={isRedo && draft.view === 'question'}
      onExit={handleExit}
    />
  );
}
