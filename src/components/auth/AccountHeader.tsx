import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { useAccount } from '../../hooks/useAccount';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';
import { SignOutButton } from './SignOutButton';

/** The header of a signed-in screen that has no screen to go back to. */
export function AccountHeader(): ReactElement {
  const { data: account } = useAccount();
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.header}>
      {!hasLargeText && <Logo size={36} />}
      <View accessible style={styles.account}>
        <AppText
          variant="small"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          Signed in as
        </AppText>
        <AppText
          variant="smallStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          ellipsizeMode="middle"
        >
          {account?.email}
        </AppText>
      </View>
      <SignOutButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  account: { flex: 1 },
});
