import type { ReactElement } from 'react';
import { FormPlaceholder } from '../../components/common/FormPlaceholder';
import { SupplementForm } from '../../components/supplements/SupplementForm';
import { useSupplements } from '../../hooks/useSupplements';
import type { MainScreenProps } from '../../navigation/routes';

export function SupplementFormScreen({
  route,
}: MainScreenProps<'SupplementForm'>): ReactElement {
  const supplementQuery = useSupplements();

  if (supplementQuery.data === undefined) {
    return <FormPlaceholder query={supplementQuery} />;
  }
  return (
    <SupplementForm
      initialSupplement={supplementQuery.data.find(
        ({ id }) => id === route.params?.entryId,
      )}
    />
  );
}
