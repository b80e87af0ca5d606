import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';
import { SignOutButton } from './SignOutButton';

/** The header of a signed-in screen that has no screen to go back to. */
export function AccountHeader(): ReactElement {
  const { data: account } = useAccount();
  return (
    <View style={styles.header}>
      <Logo size={36} />
      <View accessible style={styles.account}>
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          Signed in as
        </AppText>
        <AppText variant="smallStrong" numberOfLines={1} ellipsizeMode="middle">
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
