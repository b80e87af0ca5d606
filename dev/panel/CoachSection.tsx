import type { ReactElement } from 'react';
import { PanelSection, type SectionProps } from './PanelSection';

export function CoachSection({ adapters }: SectionProps): ReactElement {
  return <PanelSection title={`Coach model at ${adapters.apiUrl}`} />;
}
