import type { PropsWithChildren, ReactElement } from 'react';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import type { PictureKey } from '../../types/api.generated';
import { createSurfaceStyle } from './Card';
import { CheckMark } from './CheckMark';
import { RowText } from './RowText';
import { PictureTile } from './Tile';
import { Touchable } from './Touchable';

interface SelectionProps {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

/** The frame of an option, for content that `OptionCard` does not fit. */
export function SelectableCard({
  role,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<SelectionProps>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

interface OptionCardProps extends SelectionProps {
  title: string;
  subtitle?: string | null;
  pictureKey?: PictureKey | null;
}

export function OptionCard({
  title,
  subtitle,
  pictureKey,
  ...selection
}: OptionCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <SelectableCard {...selection}>
      {pictureKey && !hasLargeText && (
        <PictureTile
          pictureKey={pictureKey}
          size={40}
          color={selection.isSelected ? 'surface' : 'primaryTint'}
        />
      )}
      <RowText title={title} subtitle={subtitle} />
      <CheckMark isChecked={selection.isSelected} />
    </SelectableCard>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    ...createSurfaceStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 60,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  // The padding gives back the pixel that the thicker border takes, so the content stays still.
  selected: {
    paddingHorizontal: SPACE.lg - 1,
    paddingVertical: SPACE.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
