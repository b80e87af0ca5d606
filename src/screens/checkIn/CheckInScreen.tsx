import type { ReactElement } from 'react';
import { CheckInForm } from '../../components/checkIn/CheckInForm';
import { ScreenLoader } from '../../components/common/ScreenLoader';
import { useCheckIns } from '../../hooks/useCheckIns';
import type { MainScreenProps } from '../../navigation/routes';

export function CheckInScreen({
  route,
}: MainScreenProps<'CheckIn'>): ReactElement {
  const historyQuery = useCheckIns();

  return (
    <ScreenLoader query={historyQuery} variant="form">
      {history => (
        <CheckInForm initialDate={route.params.date} history={history} />
      )}
    </ScreenLoader>
  );
}
