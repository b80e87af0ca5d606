import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionEndNotice } from '../../components/auth/SessionEndNotice';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/Chip';
import { TextButton } from '../../components/common/TextButton';
import { WelcomeHero } from '../../components/onboarding/WelcomeHero';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { useRuntime } from '../../context/RuntimeContext';
import { createStylesHook } from '../../hooks/useTheme';
import type { OnboardingScreenProps } from '../../navigation/onboardingRoutes';

export function WelcomeScreen({
  navigation,
}: OnboardingScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasSessionExpired = useRuntime().sessionStore.endReason === 'expired';

  function openDisclaimer(): void {
    navigation.navigate('Disclaimer');
  }

  function openSignIn(): void {
    navigation.navigate('Email', { purpose: 'signIn' });
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingBottom: Math.max(insets.bottom, SPACE.sm) },
      ]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View style={styles.introduction}>
          <AppText role="heading" variant="display" align="center">
            Find out what{'\n'}your gut agrees with
          </AppText>
          <SessionEndNotice>
            <AppText color="textMuted" align="center">
              A plan built around your symptoms and what you have already tried.
            </AppText>
            <ChipGroup style={styles.badges}>
              <Badge icon="time-outline" label="About 3 minutes" />
              <Badge icon="eye-outline" label="See your result first" />
            </ChipGroup>
          </SessionEndNotice>
        </View>
      </ScrollView>
      <View style={styles.actions}>
        {hasSessionExpired ? (
          <>
            <Button label="Sign in" onPress={openSignIn} />
            <TextButton label="I am new here" onPress={openDisclaimer} />
          </>
        ) : (
          <>
            <Button label="Start" onPress={openDisclaimer} />
            <TextButton
              label="I already have an account"
              onPress={openSignIn}
            />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  introduction: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: 360,
    padding: SPACE.md,
    paddingBottom: 0,
  },
  badges: { justifyContent: 'center', marginTop: SPACE.sm },
  actions: {
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACE.md,
  },
}));
