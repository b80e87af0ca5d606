import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { PlanItem } from '../../types/api.generated';
import { SLOT_ICONS } from '../../constants/supplementSlots';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { Icon, type IconName } from '../common/Icon';

interface GuidanceRowProps {
  icon: IconName;
  title: string;
  text: string;
  isWarning?: boolean;
}

function GuidanceRow({
  icon,
  title,
  text,
  isWarning = false,
}: GuidanceRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={18} color={isWarning ? 'caution' : 'primary'} />
      <View style={styles.texts}>
        <AppText variant="smallStrong" color={isWarning ? 'caution' : 'text'}>
          {title}
        </AppText>
        <AppText variant="small" color="textMuted">
          {text}
        </AppText>
      </View>
    </View>
  );
}

export function ItemWarnings({ item }: { item: PlanItem }): ReactElement {
  return (
    <>
      {item.skipIf !== null && (
        <GuidanceRow
          isWarning
          icon="alert-circle-outline"
          title="Before you start"
          text={item.skipIf}
        />
      )}
      <GuidanceRow
        isWarning
        icon="hand-left-outline"
        title="When to stop"
        text={item.stopAdvice}
      />
    </>
  );
}

export function ItemGuidance({ item }: { item: PlanItem }): ReactElement {
  return (
    <>
      <GuidanceRow
        icon={
          item.slot === null
            ? 'checkmark-circle-outline'
            : SLOT_ICONS[item.slot]
        }
        title={item.amount}
        text={item.instructions}
      />
      <GuidanceRow
        icon="time-outline"
        title="What to expect"
        text={item.expectation}
      />
      <Divider />
      <ItemWarnings item={item} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  texts: { flex: 1, gap: 2 },
});
