import type { ReactElement } from 'react';
import { ScreenLoader } from '../../components/common/ScreenLoader';
import { SupplementForm } from '../../components/supplements/SupplementForm';
import { useSupplements } from '../../hooks/useSupplements';
import type { MainScreenProps } from '../../navigation/routes';

export function SupplementFormScreen({
  route,
}: MainScreenProps<'SupplementForm'>): ReactElement {
  const supplementsQuery = useSupplements();

  return (
    <ScreenLoader query={supplementsQuery} variant="form">
      {supplements => (
        <SupplementForm
          initialSupplement={supplements.find(
            ({ id }) => id === route.params?.entryId,
          )}
        />
      )}
    </ScreenLoader>
  );
}
