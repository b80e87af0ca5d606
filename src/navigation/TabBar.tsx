import {
  TabBarLayoutCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { RADIUS, SPACE } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import type { TabParamList } from './routes';

const TAB_HEIGHT = 58;
const RAISED_BUTTON_SIZE = 56;
const RAISED_OVERHANG = 16;
const MAX_LABEL_FONT_SCALE = 1.2;

/** iOS has no trait for `tab` or `tablist`: VoiceOver announces tabs only inside a `tabbar`. */
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios'
    ? { accessibilityRole: 'tabbar', collapsable: false }
    : { role: 'tablist' };

const TAB_ICONS = {
  Today: 'sunny',
  Plan: 'map',
  Coach: 'chatbubble-ellipses',
  Track: 'stats-chart',
  Settings: 'settings',
} as const;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({
  name,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const isRaised = name === 'Coach';
  const icon = TAB_ICONS[name];
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isRaised && styles.raisedTab]}
    >
      {isRaised ? (
        <View style={styles.raisedButton}>
          <Icon name={icon} size={26} color="onPrimary" />
        </View>
      ) : (
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={24}
          color={color}
        />
      )}
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportLayout = useContext(TabBarLayoutCallbackContext);

  function selectTab({ key, name }: { key: string; name: string }): void {
    navigation.navigate(name);
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
  }

  return (
    <View
      {...TAB_LIST_PROPS}
      onLayout={({ nativeEvent: { layout } }) =>
        reportLayout?.({
          width: layout.width,
          height: layout.height - RAISED_OVERHANG,
        })
      }
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.sm) }]}
    >
      <View style={styles.background} />
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  // The bar's bounds include the overhang, so the whole raised button receives touches.
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -RAISED_OVERHANG,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: RAISED_OVERHANG,
    bottom: 0,
    width: '100%',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: SPACE.xs,
  },
  raisedTab: { height: TAB_HEIGHT + RAISED_OVERHANG, gap: 0 },
  raisedButton: {
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: `0 2px 8px ${colors.raisedShadow}`,
  },
}));
