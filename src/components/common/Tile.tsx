import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type ColorName, type Tone } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import type { PictureKey } from '../../types/api.generated';
import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';

const DEFAULT_SIZE = 44;
const PICTURE_SIZE_RATIO = 0.64;
const ICON_SIZE_RATIO = 0.5;

interface TileProps extends PropsWithChildren {
  size: number;
  color: ColorName;
}

function Tile({ size, color, children }: TileProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[color] },
      ]}
    >
      {children}
    </View>
  );
}

interface PictureTileProps {
  pictureKey: PictureKey;
  size?: number;
  color?: ColorName;
}

export const PictureTile = memo(function PictureTile({
  pictureKey,
  size = DEFAULT_SIZE,
  color = 'primaryTint',
}: PictureTileProps): ReactElement {
  return (
    <Tile size={size} color={color}>
      <Picture
        pictureKey={pictureKey}
        size={Math.round(size * PICTURE_SIZE_RATIO)}
      />
    </Tile>
  );
});

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export const IconTile = memo(function IconTile({
  icon,
  size = DEFAULT_SIZE,
  tone = 'primary',
}: IconTileProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Tile size={size} color={background}>
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={foreground}
      />
    </Tile>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
