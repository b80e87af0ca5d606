import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import {
  EDUCATION_NOTE,
  FooterNote,
} from '../../components/onboarding/FooterNote';
import {
  ResultContent,
  ResultSkeleton,
} from '../../components/onboarding/ResultContent';
import { ShareDoctorSummaryButton } from '../../components/settings/ShareDoctorSummaryButton';
import { useLocalDay } from '../../context/LocalDayContext';
import { formatDate, getLocalDate } from '../../helpers/dates';
import { useIsSubscribed } from '../../hooks/useEntitlement';
import { useCurrentIntake } from '../../hooks/useIntake';
import type { MainScreenProps } from '../../navigation/routes';

export function SavedResultScreen({
  navigation,
}: MainScreenProps<'SavedResult'>): ReactElement {
  const intakeQuery = useCurrentIntake();
  const isSubscribed = useIsSubscribed();
  const { timezone } = useLocalDay();

  const planButton = isSubscribed ? (
    <Button
      label="Open my plan"
      onPress={() => navigation.popTo('Tabs', { screen: 'Plan' })}
    />
  ) : (
    <Button
      label="Unlock my plan"
      icon="lock-open-outline"
      onPress={() => navigation.navigate('Paywall')}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Your result" />}
      footer={
        intakeQuery.data && (
          <>
            {planButton}
            <FooterNote>{EDUCATION_NOTE}</FooterNote>
          </>
        )
      }
    >
      <QueryContent query={intakeQuery} skeleton={<ResultSkeleton />}>
        {({ completedAt, result }) => (
          <>
            <AppText color="textMuted">
              From your answers on{' '}
              {formatDate(getLocalDate(completedAt, timezone), 'withYear')}
            </AppText>
            <ResultContent
              result={result}
              hasPhasePreview={!isSubscribed}
              noticeAction={<ShareDoctorSummaryButton />}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
