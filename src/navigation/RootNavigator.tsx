import { useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { BrandedLoading } from '../components/auth/BrandedLoading';
import { BackgroundTasks } from '../components/BackgroundTasks';
import { CheckInNoticeOverlay } from '../components/checkIn/CheckInNoticeOverlay';
import { useRuntime } from '../context/RuntimeContext';
import { useIsSignedIn } from '../context/SessionContext';
import { useAccount } from '../hooks/useAccount';
import { useEntitlement, useIsSubscribed } from '../hooks/useEntitlement';
import { useSubmittedDraft } from '../hooks/useIntakeDraft';
import { useIsDarkTheme } from '../hooks/useTheme';
import { AccountErrorScreen } from '../screens/auth/AccountErrorScreen';
import { ClaimScreen } from '../screens/onboarding/ClaimScreen';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

function MemberNavigator({ hasIntake }: { hasIntake: boolean }): ReactElement {
  const { sessionStore } = useRuntime();
  const submittedDraft = useSubmittedDraft();
  const isSubscribed = useIsSubscribed();
  const [isOrdinaryLaunch] = useState(
    !sessionStore.isNewSession && hasIntake && submittedDraft === null,
  );

  if (submittedDraft !== null) {
    return <ClaimScreen draft={submittedDraft} hasIntake={hasIntake} />;
  }
  if (!hasIntake) {
    return <OnboardingNavigator />;
  }
  return (
    <ThemedNavigationContainer
      initialRouteNames={
        isSubscribed || isOrdinaryLaunch ? ['Tabs'] : ['Tabs', 'Paywall']
      }
    >
      <CheckInNoticeOverlay>
        <MainNavigator />
      </CheckInNoticeOverlay>
      <BackgroundTasks />
    </ThemedNavigationContainer>
  );
}

/** Waits for the two queries that select the first screen. After the first launch, both are cached. */
function AccountLoader(): ReactElement {
  const accountQuery = useAccount();
  const entitlementQuery = useEntitlement();

  if (accountQuery.data !== undefined && entitlementQuery.data !== undefined) {
    return <MemberNavigator hasIntake={accountQuery.data.hasIntake} />;
  }
  const queries = [accountQuery, entitlementQuery];
  const failedQuery = queries.find(
    query => query.isLoadingError || query.isPaused,
  );
  if (failedQuery !== undefined) {
    return (
      <AccountErrorScreen
        error={failedQuery.error}
        onRetry={() => queries.forEach(query => void query.refetch())}
      />
    );
  }
  return <BrandedLoading message="Opening Lovage" />;
}

export function RootNavigator(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const isDarkTheme = useIsDarkTheme();

  return (
    <>
      <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />
      {isSignedIn ? <AccountLoader /> : <OnboardingNavigator />}
    </>
  );
}
