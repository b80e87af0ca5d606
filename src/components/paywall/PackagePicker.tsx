import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useBillingPackages } from '../../hooks/useBilling';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStylesHook } from '../../hooks/useTheme';
import {
  calculateSavingPercentage,
  describeMonthlyCost,
  formatPrice,
  PERIOD_WORDING,
} from '../../helpers/pricing';
import type { BillingPackage } from '../../platform/billing';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { CheckMark } from '../common/CheckMark';
import { SelectableCard } from '../common/OptionCard';
import { Skeleton } from '../common/Skeleton';

const CARD_HEIGHT = 68;

interface PackageCardProps {
  billingPackage: BillingPackage;
  savingPercentage: number;
  isSelected: boolean;
  onPress: () => void;
}

function PackageCard({
  billingPackage,
  savingPercentage,
  isSelected,
  onPress,
}: PackageCardProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const price = (
    <AppText variant="heading">{formatPrice(billingPackage)}</AppText>
  );

  return (
    <SelectableCard role="radio" isSelected={isSelected} onPress={onPress}>
      <CheckMark isChecked={isSelected} />
      <View style={styles.description}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">
            {PERIOD_WORDING[billingPackage.period].title}
          </AppText>
          {savingPercentage > 0 && (
            <View style={styles.saving}>
              <AppText variant="label" color="onPrimary">
                Save {savingPercentage}%
              </AppText>
            </View>
          )}
        </View>
        {hasLargeText && price}
        <AppText variant="small" color="textMuted">
          {describeMonthlyCost(billingPackage)}
        </AppText>
      </View>
      {!hasLargeText && price}
    </SelectableCard>
  );
}

interface PackagePickerProps {
  selectedId: string | undefined;
  onSelect: (packageId: string) => void;
}

export function PackagePicker({
  selectedId,
  onSelect,
}: PackagePickerProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const {
    data: packages = [],
    isPending,
    isError,
    isFetching,
    refetch,
  } = useBillingPackages();

  if (!isOnline) {
    return (
      <Banner
        tone="info"
        icon="cloud-offline-outline"
        title="Subscribing needs a connection"
        message="Prices appear as soon as you are back online."
      />
    );
  }
  if (isPending) {
    return <Skeleton shapes={[CARD_HEIGHT, CARD_HEIGHT]} />;
  }
  if (packages.length === 0) {
    return (
      <Banner
        tone="caution"
        icon="storefront-outline"
        title={isError ? 'Prices did not load' : 'Purchases are unavailable'}
        message="We cannot reach the store right now. Your result stays saved."
        action={{
          label: 'Retry',
          isBusy: isFetching,
          onPress: () => void refetch(),
        }}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Billing period" style={styles.list}>
      {packages.map(billingPackage => (
        <PackageCard
          key={billingPackage.id}
          billingPackage={billingPackage}
          savingPercentage={calculateSavingPercentage(billingPackage, packages)}
          isSelected={billingPackage.id === selectedId}
          onPress={() => onSelect(billingPackage.id)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  list: { gap: SPACE.md },
  description: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  saving: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
