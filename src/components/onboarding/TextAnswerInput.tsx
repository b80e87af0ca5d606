import type { ReactElement } from 'react';
import type { TextQuestion } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Chip, ChipGroup } from '../common/Chip';
import { TextField } from '../common/TextField';

interface TextAnswerInputProps {
  question: TextQuestion;
  text: string;
  errorMessage: string | undefined;
  onChange: (text: string) => void;
}

export function TextAnswerInput({
  question,
  text,
  errorMessage,
  onChange,
}: TextAnswerInputProps): ReactElement {
  return (
    <>
      <TextField
        label={question.title}
        isLabelHidden
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        placeholder={question.placeholder}
        characterLimit={question.maxLength}
        value={text}
        errorMessage={errorMessage}
        onChangeText={onChange}
      />
      {text === '' && (
        <>
          <AppText variant="bodyStrong">Or start from one of these</AppText>
          <ChipGroup>
            {question.suggestions.map(({ label, pictureKey }) => (
              <Chip
                key={label}
                label={label}
                pictureKey={pictureKey}
                onPress={() => onChange(label)}
              />
            ))}
          </ChipGroup>
        </>
      )}
    </>
  );
}
