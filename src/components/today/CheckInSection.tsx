import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SEVERE_PAIN_NOTICE, SEVERE_PAIN_SCORE } from '../../constants/checkIn';
import { useLocalDay } from '../../context/LocalDayContext';
import { listRoutineItems, type Routine } from '../../helpers/routine';
import { countRestorableDays, countStreakDays } from '../../helpers/streak';
import {
  findCheckIn,
  type CheckInHistory,
} from '../../helpers/trackingRecords';
import { Banner } from '../common/Banner';
import { DoctorFirstBanner } from '../common/DoctorFirstBanner';
import { CheckInPrompt } from './CheckInPrompt';
import { CheckInSummary } from './CheckInSummary';

interface CheckInSectionProps {
  history: CheckInHistory;
  routine: Routine;
}

export function CheckInSection({
  history,
  routine,
}: CheckInSectionProps): ReactElement {
  const navigation = useNavigation();
  const { today, yesterday } = useLocalDay();
  const checkIn = findCheckIn(history, today);
  const noteNotice =
    checkIn?.doctorNotice ?? findCheckIn(history, yesterday)?.doctorNotice;
  const streakDayCount = countStreakDays(history, today);
  const restorableDayCount = countRestorableDays(history, today);

  return (
    <>
      <DoctorFirstBanner notice={noteNotice} />
      {checkIn && checkIn.pain >= SEVERE_PAIN_SCORE && (
        <DoctorFirstBanner notice={SEVERE_PAIN_NOTICE} />
      )}
      {checkIn ? (
        <CheckInSummary
          checkIn={checkIn}
          streakDayCount={streakDayCount}
          isRoutineComplete={listRoutineItems(routine).every(
            ({ isCompleted }) => isCompleted,
          )}
        />
      ) : (
        <CheckInPrompt streakDayCount={streakDayCount} />
      )}
      {restorableDayCount > 0 && (
        <Banner
          tone="primary"
          icon="flame-outline"
          title="How was yesterday?"
          message={`Add it to bring your streak to ${restorableDayCount} days`}
          action={{
            label: 'Add',
            onPress: () => navigation.navigate('CheckIn', { date: yesterday }),
          }}
        />
      )}
    </>
  );
}
