import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Collapsible } from './Collapsible';
import { ItemHeading, type ItemHeadingProps } from './ItemHeading';

interface ExpandableCardProps extends ItemHeadingProps {
  /** Applies until the user toggles the card. */
  isExpandedByDefault?: boolean;
  /** Replaces `subtitle` while the card is collapsed. */
  preview?: string;
  /** Shown under the heading in both states. */
  pinnedContent?: ReactNode;
}

export function ExpandableCard({
  isExpandedByDefault = false,
  subtitle,
  preview = subtitle,
  pinnedContent,
  children,
  ...heading
}: ExpandableCardProps): ReactElement {
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? isExpandedByDefault;
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(isExpanded ? '180deg' : '0deg', {
          duration: DURATION_MS.long,
        }),
      },
    ],
  }));

  return (
    <Card role="group" aria-label={heading.title} style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
        style={styles.heading}
      >
        <ItemHeading {...heading} subtitle={isExpanded ? subtitle : preview}>
          <Animated.View style={chevronStyle}>
            <Icon name="chevron-down" size={18} color="textMuted" />
          </Animated.View>
        </ItemHeading>
      </Touchable>
      {Boolean(pinnedContent) && (
        <View style={styles.content}>{pinnedContent}</View>
      )}
      <Collapsible isExpanded={isExpanded}>
        <View style={styles.content}>{children}</View>
      </Collapsible>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs },
  heading: { paddingVertical: SPACE.md },
  content: { gap: SPACE.md, paddingBottom: SPACE.md },
});
