import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import type { PictureKey } from '../../types/api.generated';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  /** On a `button` chip this is emphasis only. */
  isSelected?: boolean;
  icon?: IconName;
  pictureKey?: PictureKey;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  pictureKey,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isChecked = role === 'button' ? undefined : isSelected;
  const iconName = icon ?? (isChecked ? 'checkmark' : undefined);

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {pictureKey && <Picture pictureKey={pictureKey} size={20} />}
      {iconName && <Icon name={iconName} size={18} color="primary" />}
      <AppText
        variant="smallStrong"
        color={isSelected ? 'primary' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A wrapping row of chips or badges. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.group, style]} {...viewProps} />;
}

const useStyles = createStylesHook(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  label: { flexShrink: 1, fontSize: 14 },
}));
