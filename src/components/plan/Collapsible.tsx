import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATION_MS } from '../../constants/motion';

interface CollapsibleProps extends PropsWithChildren {
  isExpanded: boolean;
}

/** Animates a negative margin instead of the height, so expanded content keeps its natural size. */
export function Collapsible({
  isExpanded,
  children,
}: CollapsibleProps): ReactElement | null {
  // Follows `isExpanded` after the animation, which keeps `children` mounted while they collapse.
  const [isSettledExpanded, setIsSettledExpanded] = useState(isExpanded);
  // Until the first layout, an overestimate keeps the content hidden.
  const contentHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(isExpanded ? 1 : 0);
  const contentStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    marginBottom: (progress.get() - 1) * contentHeight.get(),
  }));

  useEffect(() => {
    progress.set(
      withTiming(isExpanded ? 1 : 0, { duration: DURATION_MS.long }),
    );
    const timeoutId = setTimeout(
      () => setIsSettledExpanded(isExpanded),
      DURATION_MS.long,
    );
    return () => clearTimeout(timeoutId);
  }, [isExpanded, progress]);

  if (!isExpanded && !isSettledExpanded) {
    return null;
  }
  return (
    <View style={styles.viewport}>
      <Animated.View
        onLayout={event => contentHeight.set(event.nativeEvent.layout.height)}
        style={contentStyle}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
