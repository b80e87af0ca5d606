import type { ReactElement } from 'react';
import { CheckInForm } from '../../components/checkIn/CheckInForm';
import { FormPlaceholder } from '../../components/common/FormPlaceholder';
import { useCheckIns } from '../../hooks/useCheckIns';
import type { MainScreenProps } from '../../navigation/routes';

export function CheckInScreen({
  route,
}: MainScreenProps<'CheckIn'>): ReactElement {
  const checkInQuery = useCheckIns();

  if (checkInQuery.data === undefined) {
    return <FormPlaceholder query={checkInQuery} />;
  }
  return (
    <CheckInForm initialDate={route.params.date} history={checkInQuery.data} />
  );
}
