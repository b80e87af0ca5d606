import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLocalDay } from '../../context/LocalDayContext';
import { getCheckInPrompt } from '../../helpers/todayText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { IconTile } from '../common/Tile';

export const CheckInPrompt = memo(function CheckInPrompt({
  streakDayCount,
}: {
  streakDayCount: number;
}): ReactElement {
  const navigation = useNavigation();
  const { today } = useLocalDay();

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="pulse" />}
        title="How is your gut today?"
        subtitle={getCheckInPrompt(streakDayCount)}
      />
      <Button
        label="Check in"
        isCompact
        onPress={() => navigation.navigate('CheckIn', { date: today })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: SPACE.xs } });
