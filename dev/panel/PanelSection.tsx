import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from '../../src/components/common/AppText';
import { Card } from '../../src/components/common/Card';
import type { DevAdapters } from '../DevApp';
import type { DevServerState } from '../devServer';
import type { DevSettings } from '../devSettings';

/** What `DevPanel` passes to each of its sections. */
export interface SectionProps {
  adapters: DevAdapters;
  serverState: DevServerState;
  settings: DevSettings;
  /** Runs `action`, then reloads `serverState` and `settings`. */
  runAction: (action: () => Promise<void>) => void;
  restartApp: () => void;
}

export function PanelSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="smallStrong" color="textMuted">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
