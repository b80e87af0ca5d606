import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useCautionCheck } from '../../hooks/useSupplements';
import type { CautionCheck, Supplement } from '../../types/api.generated';
import { Banner } from '../common/Banner';

const TYPING_DELAY_MS = 400;

const APPEARANCES = {
  caution: {
    tone: 'caution',
    icon: 'medkit-outline',
    title: 'Ask your clinician first',
  },
  nothing_found: {
    tone: 'info',
    icon: 'information-circle-outline',
    title: 'No caution on our list',
  },
  not_checked: {
    tone: 'neutral',
    icon: 'help-circle-outline',
    title: 'Not checked',
  },
} as const;

const UNREACHABLE_CHECK: CautionCheck = {
  status: 'not_checked',
  message: 'We could not reach Lovage to compare this with your answers.',
  requiresClinician: false,
};

function CautionResult({ check }: { check: CautionCheck }): ReactElement {
  const appearance = APPEARANCES[check.status];
  useAnnouncement(appearance.title);

  return (
    <>
      {check.requiresClinician && check.status !== 'caution' && (
        <Banner
          {...APPEARANCES.caution}
          message="Because of what you told us about your health, check before you take any supplement."
        />
      )}
      <Banner {...appearance} message={check.message} />
    </>
  );
}

interface CautionNoticeProps {
  name: string;
  savedSupplement: Supplement | undefined;
}

/** Checks `name` against the user's answers while they type. No state says "safe". */
export function CautionNotice({
  name,
  savedSupplement,
}: CautionNoticeProps): ReactElement {
  const checkedName = useDebouncedValue(name, TYPING_DELAY_MS);
  const { data, isError, isPaused } = useCautionCheck(checkedName);
  const check = data ?? (isError || isPaused ? UNREACHABLE_CHECK : undefined);

  if (name === savedSupplement?.name) {
    return <CautionResult check={savedSupplement.cautionCheck} />;
  }
  if (name === checkedName && check !== undefined) {
    return <CautionResult check={check} />;
  }
  return (
    <Banner
      tone="neutral"
      icon="search-outline"
      title="Checking"
      message="Comparing this with your medicines, conditions and allergies."
    />
  );
}
