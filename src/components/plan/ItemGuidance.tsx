import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import type { PlanItem } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const TABS = [
  { field: 'instructions', label: 'How to' },
  { field: 'expectation', label: 'What to expect' },
  { field: 'stopAdvice', label: 'When to stop' },
] as const;

type GuidanceField = (typeof TABS)[number]['field'];

export function ItemGuidance({ item }: { item: PlanItem }): ReactElement {
  const styles = useStyles();
  const [selectedField, setSelectedField] =
    useState<GuidanceField>('instructions');

  return (
    <View style={styles.container}>
      <View role="tablist" style={styles.tabList}>
        {TABS.map(({ field, label }) => {
          const isSelected = field === selectedField;
          return (
            <Touchable
              key={field}
              role="tab"
              aria-selected={isSelected}
              onPress={() => setSelectedField(field)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText
                variant="smallStrong"
                color={isSelected ? 'primary' : 'textMuted'}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View accessible style={styles.panel}>
        {selectedField === 'instructions' && (
          <AppText variant="smallStrong">{item.amount}</AppText>
        )}
        <AppText variant="small">{item[selectedField]}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  // The touch targets overlap the gap above the tabs.
  container: { gap: SPACE.md, marginTop: -SPACE.sm },
  tabList: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  selectedTab: { borderColor: colors.primary },
  panel: { gap: 2 },
}));
