import type { ReactElement } from 'react';
import { RADIUS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
