import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useSubscriptionStatus } from '../../hooks/useEntitlement';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { DataList } from './DataList';
import { SettingsRow } from './SettingsRow';

const RETAINED_DATA_LABELS = [
  'Your check-ins and streak',
  'Your chat with the coach',
  'What you learned about each step',
  'This plan, under Earlier plans',
];

export function RedoIntakeRow(): ReactElement {
  const navigation = useNavigation();
  const hasPlan = useSubscriptionStatus() !== 'free';
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startIntake(): void {
    setIsSheetOpen(false);
    navigation.navigate('RedoIntake');
  }

  return (
    <>
      <SettingsRow
        icon="refresh-outline"
        title="Redo intake"
        subtitle="When something has changed"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title="Redo your intake?"
        message={
          hasPlan
            ? 'Your earlier answers are filled in. Saving restarts your plan at day 1, and you keep:'
            : 'Your earlier answers are filled in. When you finish, the new result replaces your saved one.'
        }
        confirmLabel="Review my answers"
        onConfirm={startIntake}
        onClose={() => setIsSheetOpen(false)}
      >
        {hasPlan && <DataList kind="included" labels={RETAINED_DATA_LABELS} />}
      </ConfirmationSheet>
    </>
  );
}
