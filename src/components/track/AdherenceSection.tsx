import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { formatDayShare, formatPercentage } from '../../helpers/trendText';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type {
  AdherenceReport,
  SupplementAdherence,
} from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { ProgressMeter } from '../common/ProgressMeter';
import { SectionHeader } from '../common/SectionHeader';
import { IconTile, PictureTile } from '../common/Tile';
import { ManageSupplementsRow } from '../supplements/ManageSupplementsRow';

function describeAdherence({
  adherence,
  isActive,
}: SupplementAdherence): string {
  if (adherence.expectedCount === 0) {
    return 'No days counted yet';
  }
  const share = formatDayShare(
    adherence.completedCount,
    adherence.expectedCount,
  );
  return isActive ? `Taken ${share}` : `Taken ${share}, now stopped`;
}

function SupplementRow({
  supplement,
}: {
  supplement: SupplementAdherence;
}): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { id, title, pictureKey, isActive } = supplement;
  const { percentage } = supplement.adherence;

  return (
    <ListRow
      title={title}
      subtitle={describeAdherence(supplement)}
      leading={<PictureTile pictureKey={pictureKey} color="neutralTint" />}
      trailing={
        <>
          {percentage !== null && !hasLargeText && (
            <View style={styles.percentage}>
              <AppText variant="smallStrong" align="right">
                {formatPercentage(percentage)}
              </AppText>
              <ProgressMeter
                fraction={percentage / 100}
                color={isActive ? 'progress' : 'comparison'}
              />
            </View>
          )}
          {isActive && (
            <Icon name="chevron-forward" size={18} color="textMuted" />
          )}
        </>
      }
      onPress={
        isActive
          ? () => navigation.navigate('SupplementForm', { entryId: id })
          : undefined
      }
    />
  );
}

interface AdherenceSectionProps {
  report: AdherenceReport;
  periodLabel: string;
}

export function AdherenceSection({
  report: { supplements },
  periodLabel,
}: AdherenceSectionProps): ReactElement {
  const navigation = useNavigation();
  const hasActiveSupplement = supplements.some(({ isActive }) => isActive);

  return (
    <>
      <SectionHeader
        title="Supplements"
        detail={supplements.length > 0 ? `Last ${periodLabel}` : undefined}
      />
      <ListCard>
        {supplements.map(supplement => (
          <SupplementRow key={supplement.id} supplement={supplement} />
        ))}
        {hasActiveSupplement ? (
          <ManageSupplementsRow />
        ) : (
          <ListRow
            title="Add a supplement"
            subtitle="Track anything you already take"
            leading={<IconTile icon="add" />}
            onPress={() => navigation.navigate('SupplementForm')}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  percentage: { minWidth: 48, gap: SPACE.xs },
});
