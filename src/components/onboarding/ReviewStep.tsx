import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import {
  formatAnswer,
  isQuestionSkipped,
  listSelectedOptions,
  findAnswerError,
  type DraftAnswers,
} from '../../helpers/intakeAnswers';
import { openQuestion, openResult } from '../../helpers/intakeNavigation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Question } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { StackHeader } from '../common/StackHeader';
import { IconTile, PictureTile } from '../common/Tile';
import { Touchable } from '../common/Touchable';
import type { StepProps } from './stepProps';

const TITLE = 'Your answers';

interface AnswerProps {
  question: Question;
  answers: DraftAnswers;
}

function AnswerTile({ question, answers }: AnswerProps): ReactElement {
  if (question.type === 'text') {
    return <PictureTile pictureKey="memo" />;
  }
  const pictureKey =
    question.type === 'slider'
      ? question.pictureKey
      : listSelectedOptions(question, answers)[0]?.pictureKey;
  return pictureKey ? (
    <PictureTile pictureKey={pictureKey} />
  ) : (
    <IconTile icon="remove-circle-outline" tone="neutral" />
  );
}

interface AnswerRowProps extends AnswerProps {
  onPress: () => void;
}

function AnswerRow({
  question,
  answers,
  onPress,
}: AnswerRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isValid =
    findAnswerError(question, answers[question.key]) === undefined;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!hasLargeText && <AnswerTile question={question} answers={answers} />}
      <View style={styles.rowText}>
        <AppText variant="small" color="textMuted">
          {question.title}
        </AppText>
        <AppText variant="bodyStrong" color={isValid ? 'text' : 'danger'}>
          {formatAnswer(question, answers)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

export function ReviewStep({
  questions,
  draft,
  onChange,
  headerAction,
}: StepProps): ReactElement {
  const askedQuestions = questions.filter(
    question => !isQuestionSkipped(question, draft.answers),
  );
  const sectionTitles = [
    ...new Set(askedQuestions.map(question => question.sectionTitle)),
  ];
  useAnnouncement(TITLE);

  return (
    <Screen
      header={<StackHeader title={TITLE}>{headerAction}</StackHeader>}
      footer={
        <Button
          label="See my result"
          onPress={() => onChange(openResult(questions, draft))}
        />
      }
    >
      <AppText color="textMuted">Tap any answer to change it.</AppText>
      {sectionTitles.map(sectionTitle => (
        <Fragment key={sectionTitle}>
          <SectionHeader title={sectionTitle} />
          <ListCard>
            {askedQuestions
              .filter(question => question.sectionTitle === sectionTitle)
              .map(question => (
                <AnswerRow
                  key={question.key}
                  question={question}
                  answers={draft.answers}
                  onPress={() =>
                    onChange(
                      openQuestion(draft, questions.indexOf(question), 'edit'),
                    )
                  }
                />
              ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  rowText: { flex: 1 },
});
