import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/Tile';

export interface LegalSection {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

export function LegalSectionCard({
  icon,
  title,
  paragraphs,
}: LegalSection): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!hasLargeText && <IconTile icon={icon} size={36} />}
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} color="textMuted">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
});
