import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReplacePlanItem } from '../../hooks/usePlan';
import { getErrorMessage } from '../../services/apiError';
import type { ReplacementReasonInput } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { OptionCard } from '../common/OptionCard';
import {
  ReplacementOutcome,
  type ReplacementTarget,
} from './ReplacementOutcome';

const OUTCOME_TITLE = 'Your plan is updated';

const REASON_OPTIONS = [
  {
    value: 'side_effect',
    title: 'It gave me a side effect',
    pictureKey: 'nauseated-face',
  },
  {
    value: 'too_hard',
    title: 'It is too hard to keep up',
    pictureKey: 'spiral-calendar',
  },
  {
    value: 'unavailable',
    title: 'I cannot get it',
    pictureKey: 'magnifying-glass-tilted-left',
  },
] as const;

interface ReplacementSheetProps {
  target: ReplacementTarget;
  isOpen: boolean;
  onClose: () => void;
}

/** Asks for the reason, and then shows the outcome in the same sheet. */
export function ReplacementSheet({
  target,
  isOpen,
  onClose,
}: ReplacementSheetProps): ReactElement {
  const [reason, setReason] = useState<ReplacementReasonInput | null>(null);
  const {
    mutate: replaceItem,
    data: updatedPlan,
    isPending,
    error,
    reset,
  } = useReplacePlanItem();
  const { item } = target;
  useAnnouncement(updatedPlan && OUTCOME_TITLE);

  function handleCancel(): void {
    if (!isPending) {
      reset();
      onClose();
    }
  }

  if (updatedPlan !== undefined) {
    return (
      <BottomSheet
        isOpen={isOpen}
        title={OUTCOME_TITLE}
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <ReplacementOutcome {...target} updatedPlan={updatedPlan} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isOpen={isOpen}
      title="What got in the way?"
      onClose={handleCancel}
      footer={
        <>
          <InlineError message={error && getErrorMessage(error)} />
          <Button
            label="Replace it"
            isDisabled={reason === null}
            isBusy={isPending}
            onPress={() => reason && replaceItem({ itemId: item.id, reason })}
          />
        </>
      }
    >
      <AppText color="textMuted">
        We will take <AppText variant="bodyStrong">{item.title}</AppText> out of
        your plan and not suggest it again.
      </AppText>
      <View role="radiogroup" aria-label="Reason" style={styles.options}>
        {REASON_OPTIONS.map(({ value, title, pictureKey }) => (
          <OptionCard
            key={value}
            role="radio"
            title={title}
            pictureKey={pictureKey}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACE.sm } });
