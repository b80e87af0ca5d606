import type { ComponentProps, ReactElement } from 'react';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { IconTile } from '../common/Tile';

interface SettingsRowProps extends ComponentProps<typeof ListRow> {
  icon: IconName;
  tone?: Tone;
}

export function SettingsRow({
  icon,
  tone,
  ...rowProps
}: SettingsRowProps): ReactElement {
  return (
    <ListRow leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
  );
}
