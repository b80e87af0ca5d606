import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  findIntakeExit,
  findAnswerError,
  type Answer,
} from '../../helpers/intakeAnswers';
import {
  acknowledgeNotice,
  requiresAcknowledgment,
  setAnswer,
} from '../../helpers/intakeDraft';
import { openNextStep, openReview } from '../../helpers/intakeNavigation';
import {
  findAnswerNotice,
  type AnswerNotice,
} from '../../helpers/intakeNotices';
import type { IntakeExit, Question } from '../../types/api.generated';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { NOTICE_APPEARANCES } from '../common/DoctorFirstBanner';
import { InlineError } from '../common/InlineError';
import { Screen } from '../common/Screen';
import { TextButton } from '../common/TextButton';
import { AnswerInput } from './AnswerInput';
import { DoctorNoticeSheet } from './DoctorNoticeSheet';
import { IntakeProgressHeader } from './IntakeProgressHeader';
import { QuestionHeading } from './QuestionHeading';
import type { StepProps } from './stepProps';
import { StepTransition } from './StepTransition';

interface QuestionStepProps extends StepProps {
  question: Question;
  serverErrorMessage: string | undefined;
  canSkipToReview: boolean;
  onExit: (exit: IntakeExit) => void;
}

/** The frame of every question. It stays mounted between them, so only the content animates. */
export function QuestionStep({
  questions,
  draft,
  onChange,
  headerAction,
  question,
  serverErrorMessage,
  canSkipToReview,
  onExit,
}: QuestionStepProps): ReactElement {
  const { answers, questionIndex, maxStepShown } = draft;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  // New `values` reset the form, which clears the error of the previous answer or question.
  const { control, handleSubmit } = useForm({
    values: { questionIndex, answer: answers[question.key] },
  });
  const { fieldState } = useController({
    control,
    name: 'answer',
    rules: { validate: answer => findAnswerError(question, answer) },
  });

  const errorMessage = fieldState.error?.message ?? serverErrorMessage;
  const answerNotice = findAnswerNotice(question, answers);
  const isLastStep =
    draft.view === 'question' && questionIndex === questions.length - 1;

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [questionIndex]);

  // Stable, so the form's reset after each answer does not render the options a second time.
  const handleAnswer = useCallback(
    (answer: Answer) =>
      onChange(setAnswer(questions, draft, question.key, answer)),
    [onChange, questions, draft, question.key],
  );

  function handleContinue(): void {
    const exit = findIntakeExit(question, answers);
    if (exit !== null) {
      onExit(exit);
    } else if (requiresAcknowledgment(draft, answerNotice)) {
      setIsNoticeOpen(true);
    } else {
      onChange(openNextStep(questions, draft));
    }
  }

  function handleInvalid(): void {
    // With large text the slider starts below the visible area.
    if (question.type === 'slider') {
      scrollRef.current?.scrollToEnd();
    }
  }

  function handleAcknowledge(notice: AnswerNotice): void {
    setIsNoticeOpen(false);
    onChange(openNextStep(questions, acknowledgeNotice(draft, notice)));
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <IntakeProgressHeader
          sectionTitle={question.sectionTitle}
          stepNumber={maxStepShown}
          stepCount={questions.length}
        >
          {headerAction}
        </IntakeProgressHeader>
      }
      footer={
        <>
          {question.type !== 'text' && <InlineError message={errorMessage} />}
          {answerNotice && (
            <View style={styles.noticePreview}>
              <Badge
                {...NOTICE_APPEARANCES[answerNotice.notice.level]}
                label={answerNotice.notice.title}
              />
            </View>
          )}
          <Button
            label={isLastStep ? 'See my result' : 'Continue'}
            onPress={() => void handleSubmit(handleContinue, handleInvalid)()}
          />
          {canSkipToReview && (
            <TextButton
              label="See all my answers"
              onPress={() => onChange(openReview(draft))}
            />
          )}
        </>
      }
    >
      <StepTransition stepIndex={questionIndex}>
        <QuestionHeading
          question={question}
          isEarlierQuestion={questionIndex + 1 < maxStepShown}
        />
        <AnswerInput
          question={question}
          answers={answers}
          errorMessage={errorMessage}
          onChange={handleAnswer}
        />
      </StepTransition>
      {isNoticeOpen && answerNotice && (
        <DoctorNoticeSheet
          answerNotice={answerNotice}
          onAcknowledge={() => handleAcknowledge(answerNotice)}
          onClose={() => setIsNoticeOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ noticePreview: { alignItems: 'center' } });
