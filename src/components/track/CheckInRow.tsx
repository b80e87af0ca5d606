import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLocalDay } from '../../context/LocalDayContext';
import {
  findCheckIn,
  type CheckInHistory,
} from '../../helpers/trackingRecords';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CheckMark } from '../common/CheckMark';
import { TextButton } from '../common/TextButton';
import { PendingLabel } from '../common/PendingLabel';

export function CheckInRow({
  history,
}: {
  history: CheckInHistory;
}): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { today } = useLocalDay();
  const checkIn = findCheckIn(history, today);

  function openCheckIn(): void {
    navigation.navigate('CheckIn', { date: today });
  }

  if (checkIn === undefined) {
    return (
      <Card style={!hasLargeText && [styles.row, styles.prompt]}>
        <AppText variant="bodyStrong" style={styles.text}>
          How is your gut today?
        </AppText>
        <Button label="Check in" isCompact onPress={openCheckIn} />
      </Card>
    );
  }
  return (
    <Card style={styles.row}>
      {!hasLargeText && <CheckMark isChecked />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">Checked in today</AppText>
        <PendingLabel isPending={checkIn.isPending} />
      </View>
      <TextButton
        label="Edit"
        accessibilityLabel="Edit today’s check-in"
        onPress={openCheckIn}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
  },
  prompt: { paddingVertical: SPACE.sm, paddingRight: SPACE.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
