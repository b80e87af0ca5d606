import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import type { PlanPhase } from '../../types/api.generated';
import { Icon } from '../common/Icon';
import { SectionHeader } from '../common/SectionHeader';
import { ItemHeading } from './ItemHeading';

export function LockedPhaseList({
  phases,
}: {
  phases: PlanPhase[];
}): ReactElement | null {
  const styles = useStyles();

  if (phases.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Coming up" />
      {phases.map(({ key, title, pictureKey, firstPlanDay }) => (
        <View key={key} accessible style={styles.phase}>
          <ItemHeading
            pictureKey={pictureKey}
            tileColor="background"
            title={title}
            subtitle={`Opens on day ${firstPlanDay}`}
          >
            <Icon name="lock-closed-outline" size={18} color="textMuted" />
          </ItemHeading>
        </View>
      ))}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  phase: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
