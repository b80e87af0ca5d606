import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { describeRenewal } from '../../helpers/pricing';
import type { BillingPackage } from '../../platform/billing';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const LEGAL_ROUTE_NAMES = ['Terms', 'Privacy'] as const;

interface RenewalTermsProps {
  billingPackage: BillingPackage | undefined;
}

export function RenewalTerms({
  billingPackage,
}: RenewalTermsProps): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.terms}>
      {billingPackage && (
        <AppText variant="small" color="textMuted" align="center">
          {describeRenewal(billingPackage)}
        </AppText>
      )}
      <View style={styles.links}>
        {LEGAL_ROUTE_NAMES.map(routeName => (
          <Touchable
            key={routeName}
            role="link"
            onPress={() => navigation.navigate(routeName)}
            style={styles.link}
          >
            <AppText variant="small" color="textMuted" style={styles.linkText}>
              {routeName}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins take back the empty part of the links' touch targets.
  terms: { paddingTop: SPACE.xs, marginBottom: -SPACE.md },
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.lg,
    marginTop: -SPACE.sm,
  },
  link: { alignItems: 'center', justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
