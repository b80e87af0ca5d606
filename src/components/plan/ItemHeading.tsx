import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { PictureKey } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { PictureTile } from '../common/Tile';

export interface ItemHeadingProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  pictureKey: PictureKey;
  tileColor?: ColorName;
  overline?: string;
  overlineColor?: ColorName;
}

/** The picture and titles of a plan card. `children` sit at the trailing edge. */
export function ItemHeading({
  title,
  subtitle,
  pictureKey,
  tileColor,
  overline,
  overlineColor = 'primary',
  children,
}: ItemHeadingProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <PictureTile pictureKey={pictureKey} color={tileColor} />
      )}
      <View style={styles.titles}>
        {overline !== undefined && (
          <AppText variant="smallStrong" color={overlineColor}>
            {overline}
          </AppText>
        )}
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
});
