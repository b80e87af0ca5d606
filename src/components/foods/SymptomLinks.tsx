import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Metric } from '../../constants/metrics';
import { TextButton } from '../common/TextButton';

/** Links to the user's own chart of each symptom that a food can affect. */
export function SymptomLinks({ metrics }: { metrics: Metric[] }): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.links}>
      {metrics.map(metric => (
        <TextButton
          key={metric}
          isSmall
          icon="stats-chart-outline"
          label={`Your ${metric} trend`}
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Track', params: { metric } },
              { pop: true },
            )
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    marginVertical: -SPACE.sm,
  },
});
