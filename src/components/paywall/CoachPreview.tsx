import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { listExampleQuestions } from '../../helpers/exampleQuestions';
import { createStylesHook } from '../../hooks/useTheme';
import type { SavedIntake } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { Logo } from '../common/Logo';
import { SectionHeader } from '../common/SectionHeader';

export function CoachPreview({ answers, result }: SavedIntake): ReactElement {
  const styles = useStyles();
  const answerLabels = new Set(
    result.focusAreas.flatMap(focusArea => focusArea.answerLabels),
  );

  return (
    <>
      <SectionHeader title="You could ask" />
      <View style={styles.questions}>
        {listExampleQuestions(answers).map(question => (
          <View key={question} style={styles.question}>
            <AppText color="primary">{question}</AppText>
          </View>
        ))}
      </View>
      <View style={styles.contextRow}>
        <Logo size={36} />
        <Card style={styles.context}>
          <AppText variant="bodyStrong">Replies draw on your answers</AppText>
          <ChipGroup style={styles.answers}>
            {[...answerLabels].map(label => (
              <Badge key={label} label={label} tone="neutral" />
            ))}
          </ChipGroup>
        </Card>
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  questions: { alignItems: 'flex-end', gap: 6 },
  question: {
    maxWidth: '92%',
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACE.xs,
    backgroundColor: colors.primaryTint,
  },
  contextRow: { flexDirection: 'row', gap: SPACE.sm },
  context: {
    flex: 1,
    gap: SPACE.sm,
    padding: SPACE.md,
    borderTopLeftRadius: SPACE.xs,
  },
  answers: { gap: 6 },
}));
