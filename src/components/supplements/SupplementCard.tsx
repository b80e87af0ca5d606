import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { usePlan } from '../../hooks/usePlan';
import type { Supplement } from '../../types/api.generated';
import { Badge } from '../common/Badge';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PictureTile } from '../common/Tile';
import { ClinicianBadge } from '../plan/ClinicianBadge';

export function SupplementCard({
  supplement,
}: {
  supplement: Supplement;
}): ReactElement {
  const navigation = useNavigation();
  const { items = [], workingItems = [] } = usePlan().data ?? {};
  const planItem = [...items, ...workingItems].find(
    ({ id }) => id === supplement.planItemId,
  );
  const { status, message, requiresClinician } = supplement.cautionCheck;

  return (
    <Card style={styles.card}>
      <View>
        <ListRow
          leading={<PictureTile pictureKey={planItem?.pictureKey ?? 'pill'} />}
          title={supplement.name}
          subtitle={supplement.dose}
          onPress={() =>
            navigation.navigate('SupplementForm', { entryId: supplement.id })
          }
        />
        <View style={styles.badges}>
          {supplement.planItemId === null ? (
            <Badge tone="neutral" label="Added by you" />
          ) : (
            <Badge label="From your plan" />
          )}
          {status === 'not_checked' && (
            <Badge
              tone="neutral"
              icon="help-circle-outline"
              label="Not checked"
            />
          )}
          {requiresClinician && status !== 'caution' && <ClinicianBadge />}
        </View>
      </View>
      {status === 'caution' && (
        <Callout tone="caution" title="Ask your clinician first">
          {message}
        </Callout>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
