import type { ReactElement } from 'react';
import { PanelSection, type SectionProps } from './PanelSection';

export function DemoAccountsSection({ adapters }: SectionProps): ReactElement {
  return <PanelSection title={`Demo accounts at ${adapters.apiUrl}`} />;
}
