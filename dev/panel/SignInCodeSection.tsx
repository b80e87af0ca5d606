import type { ReactElement } from 'react';
import { AppText } from '../../src/components/common/AppText';
import { PanelSection, type SectionProps } from './PanelSection';

export function SignInCodeSection({
  serverState: { latestMail },
}: SectionProps): ReactElement {
  return (
    <PanelSection title="Latest sign-in code">
      {latestMail && (
        <AppText selectable variant="display">
          {latestMail.code}
        </AppText>
      )}
      <AppText variant="small" color="textMuted">
        {latestMail
          ? `Sent to ${latestMail.email}`
          : 'Sign up with any address, and its code appears here.'}
      </AppText>
    </PanelSection>
  );
}
