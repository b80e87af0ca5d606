import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useShareDoctorSummary } from '../../hooks/useExport';
import { useColors } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { SettingsRow } from './SettingsRow';

export function DoctorSummaryRow(): ReactElement {
  const colors = useColors();
  const { mutate: shareSummary, isPending } = useShareDoctorSummary();

  return (
    <SettingsRow
      icon="medkit-outline"
      tone="info"
      title="Summary for your doctor"
      subtitle="One page to bring to a visit"
      isDisabled={isPending}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="share-outline" color="textMuted" />
        )
      }
      onPress={shareSummary}
    />
  );
}
