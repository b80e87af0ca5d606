import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountHeader } from '../../components/auth/AccountHeader';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { OptionCard } from '../../components/common/OptionCard';
import { Screen } from '../../components/common/Screen';
import { ScreenHeading } from '../../components/onboarding/ScreenHeading';
import { SPACE } from '../../constants/layout';
import type { PlanChoiceInput } from '../../types/api.generated';

const PLAN_OPTIONS = [
  {
    planChoice: 'keep',
    pictureKey: 'deciduous-tree',
    title: 'Keep my plan',
    subtitle: 'Pick up where you left off.',
  },
  {
    planChoice: 'replace',
    pictureKey: 'seedling',
    title: 'Use my new answers',
    subtitle: 'Restart at day 1. Your history stays.',
  },
] as const;

interface PlanChoiceScreenProps {
  onChoose: (planChoice: PlanChoiceInput) => void;
}

export function PlanChoiceScreen({
  onChoose,
}: PlanChoiceScreenProps): ReactElement {
  const [selectedChoice, setSelectedChoice] = useState<PlanChoiceInput>('keep');

  return (
    <Screen
      header={<AccountHeader />}
      footer={
        <Button label="Continue" onPress={() => onChoose(selectedChoice)} />
      }
    >
      <ScreenHeading title="You already have a plan">
        Continue it, or start again from the answers you just gave.
      </ScreenHeading>
      <View role="radiogroup" aria-label="Your plan" style={styles.options}>
        {PLAN_OPTIONS.map(({ planChoice, ...option }) => (
          <OptionCard
            key={planChoice}
            {...option}
            role="radio"
            isSelected={planChoice === selectedChoice}
            onPress={() => setSelectedChoice(planChoice)}
          />
        ))}
      </View>
      <Banner
        tone="info"
        icon="shield-checkmark-outline"
        title="Safety answers always count"
        message="Either way, your plan takes in any new warning sign, condition, medicine or allergy."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACE.md } });
