import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function RemindersScreen(): ReactElement {
  return <Screen header={<StackHeader title="Reminders" />} />;
}
