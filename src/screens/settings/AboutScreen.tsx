import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { StackHeader } from '../../components/common/StackHeader';
import { DISCLAIMER_SECTION } from '../../components/legal/disclaimerSection';
import { LegalSectionCard } from '../../components/legal/LegalSectionCard';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { APP_VERSION } from '../../constants/appVersion';
import { SPACE } from '../../constants/layout';
import type { MainScreenProps } from '../../navigation/routes';

const CREDITS = [
  {
    title: 'Literata typeface',
    subtitle: 'The Literata Project Authors, SIL OFL 1.1',
  },
  { title: 'Fluent Emoji pictures', subtitle: 'Microsoft, MIT License' },
  { title: 'Ionicons', subtitle: 'Ionic, MIT License' },
];

export function AboutScreen({
  navigation,
}: MainScreenProps<'About'>): ReactElement {
  return (
    <Screen header={<StackHeader title="About" />}>
      <View style={styles.identity}>
        <Logo size={96} />
        <AppText variant="display" style={styles.name}>
          Lovage
        </AppText>
        <AppText variant="small" color="textMuted">
          Version {APP_VERSION}
        </AppText>
      </View>
      <LegalSectionCard {...DISCLAIMER_SECTION} />
      <ListCard>
        <SettingsRow
          icon="reader-outline"
          title="Terms"
          onPress={() => navigation.navigate('Terms')}
        />
        <SettingsRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <SectionHeader title="Credits" />
      <ListCard>
        {CREDITS.map(credit => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACE.sm },
  name: { marginTop: SPACE.sm, marginBottom: SPACE.xs },
});
