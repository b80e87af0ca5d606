import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { TONE_COLORS } from '../../constants/colors';
import { RADIUS, SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import type { DoctorNotice } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { NOTICE_APPEARANCES } from '../common/DoctorFirstBanner';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const LATER_SENTENCES_PATTERN = /\. .*/;
/** The title never scrolls away, so at a larger scale it would leave no room for the thread. */
const MAX_TITLE_FONT_SCALE = 1.2;

interface PinnedNoticeProps extends PropsWithChildren {
  notice: DoctorNotice;
  isCompact: boolean;
  isKeyboardOpen: boolean;
}

/** The red-flag banner above a thread. It expands to its whole message and `children`. */
export function PinnedNotice({
  notice,
  isCompact,
  isKeyboardOpen,
  children,
}: PinnedNoticeProps): ReactElement {
  const colors = useColors();
  const [isToggledOn, setIsToggledOn] = useState(false);
  const isExpanded = isToggledOn && !isKeyboardOpen;
  const hasPreview = !isExpanded && !isCompact && !isKeyboardOpen;
  const { tone, icon } = NOTICE_APPEARANCES[notice.level];
  const { foreground, background } = TONE_COLORS[tone];

  function toggleExpansion(): void {
    Keyboard.dismiss();
    setIsToggledOn(!isExpanded);
  }

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
        style={styles.header}
      >
        <Icon name={icon} size={isCompact ? 20 : 24} color={foreground} />
        <View style={styles.titles}>
          <AppText
            variant={isCompact ? 'smallStrong' : 'bodyStrong'}
            color={foreground}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            numberOfLines={isKeyboardOpen ? 1 : undefined}
          >
            {notice.title}
          </AppText>
          {hasPreview && (
            <AppText variant="small" color="textMuted" numberOfLines={3}>
              {notice.message.replace(LATER_SENTENCES_PATTERN, '.')}
            </AppText>
          )}
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color={foreground}
        />
      </Touchable>
      {isExpanded && (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.details}
        >
          <AppText variant="small">{notice.message}</AppText>
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexShrink: 1,
    overflow: 'hidden',
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
  details: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
});
