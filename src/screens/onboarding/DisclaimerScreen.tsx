import {
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AccountHeader } from '../../components/auth/AccountHeader';
import { Button } from '../../components/common/Button';
import { InlineError } from '../../components/common/InlineError';
import { ListCard } from '../../components/common/ListCard';
import { OptionCard } from '../../components/common/OptionCard';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { TextButton } from '../../components/common/TextButton';
import { IconTile } from '../../components/common/Tile';
import { IllustratedRow } from '../../components/onboarding/IllustratedRow';
import { ScreenHeading } from '../../components/onboarding/ScreenHeading';
import { SPACE } from '../../constants/layout';
import { useRuntime } from '../../context/RuntimeContext';
import { useIsSignedIn } from '../../context/SessionContext';
import type { OnboardingScreenProps } from '../../navigation/onboardingRoutes';
import { INTAKE_DRAFT_KEY } from '../../storage/intakeDraftKey';

interface Statement extends ComponentProps<typeof IconTile> {
  title: string;
  text: string;
}

const STATEMENTS: Statement[] = [
  {
    icon: 'book-outline',
    tone: 'primary',
    title: 'For education only',
    text: 'Lovage does not diagnose or treat anything, and it does not replace your doctor.',
  },
  {
    icon: 'medkit-outline',
    tone: 'caution',
    title: 'When to ask first',
    text: 'Talk to your doctor before you change your routine if you have severe symptoms or a chronic condition, take prescription medicines or are pregnant.',
  },
  {
    icon: 'sparkles-outline',
    tone: 'info',
    title: 'The coach is an AI',
    text: 'An AI service processes your answers and messages to write its replies. It can be wrong.',
  },
];

export function DisclaimerScreen({
  navigation,
}: OnboardingScreenProps<'Disclaimer'>): ReactElement {
  const { platform, storage } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  // A draft exists only after the disclaimer was accepted.
  const [isAccepted, setIsAccepted] = useState(
    () => storage.getValue(INTAKE_DRAFT_KEY) !== null,
  );

  function handleContinue(): void {
    if (isAccepted) {
      navigation.navigate('Intake');
      return;
    }
    setIsErrorVisible(true);
    scrollRef.current?.scrollToEnd();
  }

  function toggleAcceptance(): void {
    setIsErrorVisible(false);
    platform.haptics.playFeedback('selection');
    setIsAccepted(!isAccepted);
  }

  return (
    <Screen
      header={isSignedIn ? <AccountHeader /> : <StackHeader />}
      scrollRef={scrollRef}
      footer={
        <>
          <InlineError
            message={
              isErrorVisible ? 'Check “I understand” to continue.' : null
            }
          />
          <Button label="Continue" onPress={handleContinue} />
        </>
      }
    >
      <ScreenHeading title="Before we begin">
        Three things to know about Lovage.
      </ScreenHeading>
      <ListCard>
        {STATEMENTS.map(({ icon, tone, title, text }) => (
          <IllustratedRow
            key={title}
            illustration={<IconTile icon={icon} tone={tone} />}
            title={title}
            text={text}
          />
        ))}
      </ListCard>
      <View style={styles.links}>
        <TextButton
          label="Terms"
          isSmall
          onPress={() => navigation.navigate('Terms')}
        />
        <TextButton
          label="Privacy"
          isSmall
          onPress={() => navigation.navigate('Privacy')}
        />
        {isSignedIn && (
          <TextButton
            label="Account"
            isSmall
            onPress={() => navigation.navigate('Account')}
          />
        )}
      </View>
      {/* Not in the fixed footer: on a small screen the user scrolls past every statement first. */}
      <View style={styles.consent}>
        <OptionCard
          role="checkbox"
          title="I understand"
          isSelected={isAccepted}
          onPress={toggleAcceptance}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  consent: { marginTop: 'auto', marginBottom: -SPACE.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.xl,
    marginVertical: -SPACE.sm,
  },
});
