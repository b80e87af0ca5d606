import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useLocalDay } from '../../context/LocalDayContext';
import { formatDate } from '../../helpers/dates';
import type { WeekPage } from '../../types/api.generated';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';
import { WeekCard } from './WeekCard';
import { WeeklyChart } from './WeeklyChart';

function EmptyWeekList(): ReactElement {
  const navigation = useNavigation();
  const { today } = useLocalDay();
  return (
    <EmptyState
      icon="calendar-outline"
      title="No weeks to show yet"
      message="From your first check-in, each week gets its own averages."
    >
      <Button
        label="Check in"
        isCompact
        onPress={() => navigation.navigate('CheckIn', { date: today })}
      />
    </EmptyState>
  );
}

export function WeekList({ pages }: { pages: WeekPage[] }): ReactElement {
  const weeks = pages.flatMap(page => page.weeks);
  const markers = pages.flatMap(page => page.startMarkers);
  const newestWeek = weeks[0];
  const oldestWeek = weeks.at(-1);

  if (newestWeek === undefined || oldestWeek === undefined) {
    return <EmptyWeekList />;
  }
  const months = weeks.map(week => formatDate(week.startDate, 'month'));
  return (
    <>
      {weeks.length > 1 && (
        <WeeklyChart
          weeks={[...weeks].reverse()}
          range={{
            startDate: oldestWeek.startDate,
            endDate: newestWeek.endDate,
          }}
        />
      )}
      {weeks.map((week, index) => (
        <Fragment key={week.startDate}>
          {months[index] !== months[index - 1] && (
            <SectionHeader title={formatDate(week.startDate, 'month')} />
          )}
          <WeekCard week={week} markers={markers} />
        </Fragment>
      ))}
    </>
  );
}
