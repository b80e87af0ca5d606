import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { PICTURE_SOURCES } from '../../constants/pictures.generated';
import type { PictureKey } from '../../types/api.generated';

interface PictureProps {
  pictureKey: PictureKey;
  size?: number;
}

/** A decorative Fluent Emoji drawing. */
export const Picture = memo(function Picture({
  pictureKey,
  size = 28,
}: PictureProps): ReactElement {
  // A newer server can name a picture that this build does not include.
  const source =
    pictureKey in PICTURE_SOURCES
      ? PICTURE_SOURCES[pictureKey]
      : PICTURE_SOURCES.herb;

  return (
    <View aria-hidden>
      <SvgXml xml={source} width={size} height={size} />
    </View>
  );
});
