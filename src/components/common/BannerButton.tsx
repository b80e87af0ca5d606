import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { TextButton } from './TextButton';

type BannerButtonProps = Omit<
  ComponentProps<typeof TextButton>,
  'isSmall' | 'style'
>;

/** The action under a banner's text. */
export function BannerButton(buttonProps: BannerButtonProps): ReactElement {
  return <TextButton {...buttonProps} isSmall style={styles.button} />;
}

// The touch target overlaps the banner's bottom padding.
const styles = StyleSheet.create({ button: { marginBottom: -SPACE.sm } });
