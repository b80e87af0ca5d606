import { memo, type ReactElement } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import {
  getAnswerText,
  type Answer,
  type DraftAnswers,
} from '../../helpers/intakeAnswers';
import type { Question } from '../../types/api.generated';
import { ChoiceInput } from './ChoiceInput';
import { SliderInput } from './SliderInput';
import { TextAnswerInput } from './TextAnswerInput';

interface AnswerInputProps {
  question: Question;
  answers: DraftAnswers;
  /** Shown by a text question. The other inputs can be taller than the screen, so the footer shows theirs. */
  errorMessage: string | undefined;
  onChange: (answer: Answer) => void;
}

export const AnswerInput = memo(function AnswerInput({
  question,
  answers,
  errorMessage,
  onChange,
}: AnswerInputProps): ReactElement {
  const { haptics } = usePlatform();
  const answer = answers[question.key];

  function handleSelect(selectedAnswer: Answer): void {
    if (selectedAnswer !== answer) {
      haptics.playFeedback('selection');
      onChange(selectedAnswer);
    }
  }

  if (question.type === 'text') {
    return (
      <TextAnswerInput
        question={question}
        text={getAnswerText(answer)}
        errorMessage={errorMessage}
        onChange={onChange}
      />
    );
  }
  if (question.type === 'slider') {
    return (
      <SliderInput
        question={question}
        answer={answer}
        onChange={handleSelect}
      />
    );
  }
  return (
    <ChoiceInput
      question={question}
      answers={answers}
      onChange={handleSelect}
    />
  );
});
