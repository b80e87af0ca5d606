import type { ReactElement } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import { useFoodMarking } from '../../hooks/useFoods';
import { getErrorMessage } from '../../services/apiError';
import type { FoodMarking, FoodResult } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Chip, ChipGroup } from '../common/Chip';
import { Divider } from '../common/Divider';
import { InlineError } from '../common/InlineError';

const MARKING_OPTIONS = [
  { marking: 'agrees', label: 'Agrees with me', icon: 'thumbs-up' },
  { marking: 'bothers', label: 'Bothers me', icon: 'thumbs-down' },
] as const;

export function FoodMarkingControl({
  result,
}: {
  result: FoodResult;
}): ReactElement {
  const { haptics } = usePlatform();
  const markingMutation = useFoodMarking();
  const currentMarking = markingMutation.isPending
    ? markingMutation.variables.marking
    : result.marking;

  function toggleMarking(marking: FoodMarking): void {
    haptics.playFeedback('selection');
    markingMutation.mutate({
      foodKey: result.foodKey,
      marking: marking === currentMarking ? null : marking,
    });
  }

  return (
    <>
      <Divider />
      <AppText variant="bodyStrong">How does it sit with you?</AppText>
      <ChipGroup>
        {MARKING_OPTIONS.map(({ marking, label, icon }) => (
          <Chip
            key={marking}
            role="checkbox"
            label={label}
            icon={marking === currentMarking ? icon : `${icon}-outline`}
            isSelected={marking === currentMarking}
            onPress={() => toggleMarking(marking)}
          />
        ))}
      </ChipGroup>
      <InlineError
        message={
          markingMutation.error && getErrorMessage(markingMutation.error)
        }
      />
    </>
  );
}
