import type { ReactElement } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface HeaderChipProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A header's action. With large text it shows only its icon, so the header stays one row. */
export function HeaderChip({
  label,
  ...buttonProps
}: HeaderChipProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return hasLargeText ? (
    <IconButton accessibilityLabel={label} {...buttonProps} />
  ) : (
    <Chip label={label} {...buttonProps} />
  );
}
