import type { ReactElement } from 'react';
import { Badge } from '../common/Badge';

export function ClinicianBadge(): ReactElement {
  return (
    <Badge
      tone="caution"
      icon="medkit-outline"
      label="Ask your clinician first"
    />
  );
}
