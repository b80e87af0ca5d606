import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  isNoneSelected,
  isOptionSelected,
  listAvailableOptions,
  toggleOption,
  type Answer,
  type DraftAnswers,
} from '../../helpers/intakeAnswers';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ChoiceQuestion } from '../../types/api.generated';
import { CheckMark } from '../common/CheckMark';
import { OptionCard, SelectableCard } from '../common/OptionCard';
import { RowText } from '../common/RowText';
import { IconTile } from '../common/Tile';

interface ChoiceInputProps {
  question: ChoiceQuestion;
  answers: DraftAnswers;
  onChange: (answer: Answer) => void;
}

export function ChoiceInput({
  question,
  answers,
  onChange,
}: ChoiceInputProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const answer = answers[question.key];
  const isSingleChoice = question.type === 'single';

  return (
    <View
      role={isSingleChoice ? 'radiogroup' : 'group'}
      aria-label={question.title}
      style={styles.options}
    >
      {listAvailableOptions(question, answers).map(option => (
        <OptionCard
          key={option.key}
          role={isSingleChoice ? 'radio' : 'checkbox'}
          title={option.label}
          subtitle={option.description}
          pictureKey={option.pictureKey}
          isSelected={isOptionSelected(answer, option.key)}
          onPress={() =>
            onChange(
              isSingleChoice ? option.key : toggleOption(answer, option.key),
            )
          }
        />
      ))}
      {question.noneLabel !== null && (
        <SelectableCard
          role="checkbox"
          isSelected={isNoneSelected(answer)}
          onPress={() => onChange(isNoneSelected(answer) ? undefined : [])}
        >
          {!hasLargeText && (
            <IconTile icon="remove-circle-outline" size={40} tone="neutral" />
          )}
          <RowText title={question.noneLabel} />
          <CheckMark isChecked={isNoneSelected(answer)} />
        </SelectableCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: 10 } });
