import { memo, type ReactElement } from 'react';
import { useLocalDay } from '../../context/LocalDayContext';
import { formatDate } from '../../helpers/dates';
import { countStreakDays } from '../../helpers/streak';
import { getGreeting } from '../../helpers/todayText';
import { useCheckIns } from '../../hooks/useCheckIns';
import { TabHeader } from '../common/TabHeader';
import { StreakPill } from './StreakPill';

export const TodayHeader = memo(function TodayHeader(): ReactElement {
  const { today, hour } = useLocalDay();
  const { data: history } = useCheckIns();

  return (
    <TabHeader
      overline={formatDate(today, 'full')}
      title={getGreeting(hour)}
      titleVariant="title"
    >
      {history && <StreakPill dayCount={countStreakDays(history, today)} />}
    </TabHeader>
  );
});
