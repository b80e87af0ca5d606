import { useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TONE_COLORS } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { splitSentences } from '../../helpers/text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useColors } from '../../hooks/useTheme';
import type { DoctorNotice } from '../../types/api.generated';
import { AppText } from './AppText';
import { NOTICE_APPEARANCES } from './DoctorFirstBanner';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ExpandableNoticeProps extends PropsWithChildren {
  notice: DoctorNotice;
  /** Applies until the user toggles the notice. */
  isExpandedByDefault?: boolean;
  /** Collapses to a small title alone. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function isUrgentNotice({ level }: DoctorNotice): boolean {
  return level !== 'precaution';
}

/** A long-lived doctor notice. It collapses to its first sentence, which names the cause. */
export function ExpandableNotice({
  notice,
  isExpandedByDefault = false,
  isCompact = false,
  style,
  children,
}: ExpandableNoticeProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? isExpandedByDefault;
  const { tone, icon } = NOTICE_APPEARANCES[notice.level];
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.titleRow}>
          {!hasLargeText && <Icon name={icon} color={foreground} />}
          <AppText
            variant={isCompact ? 'smallStrong' : 'bodyStrong'}
            color={foreground}
            style={styles.title}
          >
            {notice.title}
          </AppText>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color={foreground}
          />
        </View>
        {!isExpanded && !isCompact && (
          <AppText variant="small">{splitSentences(notice.message)[0]}</AppText>
        )}
      </Touchable>
      {isExpanded && (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.details}
          contentContainerStyle={styles.detailsContent}
        >
          <AppText variant="small">{notice.message}</AppText>
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexShrink: 1, overflow: 'hidden', borderRadius: RADIUS.card },
  header: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  // Overlaps the header's padding, so the first sentence keeps its position when toggled.
  details: { marginTop: -SPACE.sm },
  detailsContent: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
  },
});
