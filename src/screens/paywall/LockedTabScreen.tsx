import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { DoctorFirstBanner } from '../../components/common/DoctorFirstBanner';
import { HeaderChip } from '../../components/common/HeaderChip';
import { IllustratedHero } from '../../components/common/IllustratedHero';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { TabHeader } from '../../components/common/TabHeader';
import { ConfirmationState } from '../../components/paywall/ConfirmationState';
import { ShareDoctorSummaryButton } from '../../components/settings/ShareDoctorSummaryButton';
import { RejectedWriteList } from '../../components/today/RejectedWriteList';
import {
  isAwaitingServer,
  type SubscriptionStatus,
} from '../../hooks/useEntitlement';
import { useCurrentIntake } from '../../hooks/useIntake';
import { LOCKED_TABS, type GatedTabName } from './lockedTabs';

interface LockedTabScreenProps {
  tabName: GatedTabName;
  status: SubscriptionStatus;
}

export function LockedTabScreen({
  tabName,
  status,
}: LockedTabScreenProps): ReactElement {
  const navigation = useNavigation();
  const intakeQuery = useCurrentIntake();
  const { Preview, pictureKey, actionLabel, offer, expiredOffer } =
    LOCKED_TABS[tabName];
  const isExpired = status === 'expired';

  return (
    <Screen
      header={
        <TabHeader title={tabName}>
          <HeaderChip
            label="My result"
            icon="document-text-outline"
            onPress={() => navigation.navigate('SavedResult')}
          />
        </TabHeader>
      }
      footer={
        !isAwaitingServer(status) && (
          <Button
            label={isExpired ? 'Subscribe again' : actionLabel}
            icon="lock-open-outline"
            onPress={() => navigation.navigate('Paywall')}
          />
        )
      }
    >
      <DoctorFirstBanner notice={intakeQuery.data?.result.notice}>
        <ShareDoctorSummaryButton />
      </DoctorFirstBanner>
      {tabName === 'Today' && <RejectedWriteList />}
      {isAwaitingServer(status) ? (
        <ConfirmationState status={status} />
      ) : (
        <>
          <IllustratedHero
            overline={
              isExpired ? 'Your subscription has ended' : 'With a subscription'
            }
            pictureKey={pictureKey}
            {...(isExpired ? expiredOffer : offer)}
          />
          <QueryContent
            query={intakeQuery}
            skeleton={<Skeleton shapes={['heading', 'row', 'row']} />}
          >
            {intake => <Preview {...intake} />}
          </QueryContent>
        </>
      )}
    </Screen>
  );
}
