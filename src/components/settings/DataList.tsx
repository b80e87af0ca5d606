import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

const ICONS = {
  included: { name: 'checkmark-circle', color: 'primary' },
  removed: { name: 'close-circle', color: 'danger' },
} as const;

export const ACCOUNT_DATA_LABELS = [
  'Your answers, result and plans',
  'Check-ins and supplements',
  'Chat, memory and food checks',
];

interface DataListProps {
  kind: keyof typeof ICONS;
  labels: string[];
}

/** Names the data that an action includes or removes. */
export function DataList({ kind, labels }: DataListProps): ReactElement {
  return (
    <Card style={styles.card}>
      {labels.map(label => (
        <View key={label} style={styles.row}>
          <Icon {...ICONS[kind]} />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.sm },
  label: { flex: 1 },
});
