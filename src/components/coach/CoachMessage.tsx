import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import type { CoachRow } from '../../helpers/chatThread';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import type { DoctorNotice, FoodMention } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { createSurfaceStyle } from '../common/Card';
import { Chip, ChipGroup } from '../common/Chip';
import { NOTICE_APPEARANCES } from '../common/DoctorFirstBanner';
import { Icon } from '../common/Icon';
import { MarkdownText } from './MarkdownText';
import { TypingIndicator } from './TypingIndicator';

function NoticeBubble({ notice }: { notice: DoctorNotice }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { tone, icon } = NOTICE_APPEARANCES[notice.level];
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View
      accessible
      style={[
        styles.bubble,
        {
          borderColor: colors[foreground],
          backgroundColor: colors[background],
        },
      ]}
    >
      <View style={styles.noticeHeader}>
        <Icon name={icon} color={foreground} />
        <AppText
          variant="bodyStrong"
          color={foreground}
          style={styles.noticeTitle}
        >
          {notice.title}
        </AppText>
      </View>
      <AppText>{notice.message}</AppText>
    </View>
  );
}

function FoodMentionChips({
  mentions,
}: {
  mentions: FoodMention[];
}): ReactElement {
  const navigation = useNavigation();
  // After the most relevant food, short names come first so that the chips wrap into fewer lines.
  const orderedMentions = [
    ...mentions.slice(0, 1),
    ...mentions
      .slice(1)
      .sort((first, second) => first.name.length - second.name.length),
  ];

  return (
    <ChipGroup>
      {orderedMentions.map(({ name, pictureKey }) => (
        <Chip
          key={name}
          label={`Check ${name}`}
          pictureKey={pictureKey}
          isSelected
          onPress={() => navigation.navigate('FoodChecker', { query: name })}
        />
      ))}
    </ChipGroup>
  );
}

export function CoachMessage({ row }: { row: CoachRow }): ReactElement {
  const styles = useStyles();
  const { notice, reply, isTyping } = row;

  return (
    <View style={styles.row}>
      {notice && <NoticeBubble notice={notice} />}
      {isTyping && (
        <View style={[styles.bubble, styles.typingBubble]}>
          <TypingIndicator />
        </View>
      )}
      {reply && (
        <View accessible style={styles.bubble}>
          <MarkdownText text={reply.text} />
        </View>
      )}
      {reply && reply.foodMentions.length > 0 && (
        <FoodMentionChips mentions={reply.foodMentions} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  bubble: {
    ...createSurfaceStyle(colors),
    gap: SPACE.xs,
    marginRight: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopLeftRadius: SPACE.xs,
  },
  typingBubble: { alignSelf: 'flex-start' },
  noticeHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  noticeTitle: { flex: 1 },
}));
