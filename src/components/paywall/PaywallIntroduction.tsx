import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { IntakeResult } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { DoctorFirstBanner } from '../common/DoctorFirstBanner';
import { Icon } from '../common/Icon';
import { RowText } from '../common/RowText';
import { PictureTile } from '../common/Tile';
import { ShareDoctorSummaryButton } from '../settings/ShareDoctorSummaryButton';

/** Below this window height, at a font scale of 1, the full introduction would push the prices off the screen. */
const MIN_REGULAR_HEIGHT = 740;

const GROWTH_TILES = [
  { pictureKey: 'seedling', size: 52 },
  { pictureKey: 'herb', size: 68 },
  { pictureKey: 'deciduous-tree', size: 84 },
] as const;

const BENEFITS = [
  {
    icon: 'map-outline',
    title: 'A plan that adjusts every week',
    subtitle: 'Each step comes with its reason',
  },
  {
    icon: 'chatbubble-ellipses-outline',
    title: 'A coach that remembers you',
    subtitle: 'Ask about foods and supplements',
  },
  {
    icon: 'stats-chart-outline',
    title: 'See what is helping',
    subtitle: 'From one short check-in a day',
  },
] as const;

/** Keeps the last two words on one line. */
function formatHeadline(headline: string): string {
  return headline.replace(/ (?=\S+$)/, '\u00A0');
}

interface PaywallIntroductionProps {
  result: IntakeResult;
}

export function PaywallIntroduction({
  result: { paywallHeadline, notice },
}: PaywallIntroductionProps): ReactElement {
  const isCompact = useIsCompactHeight(MIN_REGULAR_HEIGHT);

  return (
    <>
      {notice === null && !isCompact && (
        <View style={styles.illustration}>
          {GROWTH_TILES.map(tile => (
            <PictureTile key={tile.pictureKey} {...tile} />
          ))}
        </View>
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        align="center"
      >
        {formatHeadline(paywallHeadline)}
      </AppText>
      <DoctorFirstBanner notice={notice}>
        <ShareDoctorSummaryButton />
      </DoctorFirstBanner>
      {(notice === null || !isCompact) && (
        <View style={[styles.benefits, isCompact && styles.compactBenefits]}>
          {BENEFITS.map(({ icon, title, subtitle }) => (
            <View key={title} style={styles.benefit}>
              <Icon name={icon} size={24} color="primary" />
              <RowText title={title} subtitle={isCompact ? null : subtitle} />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACE.md,
  },
  benefits: { gap: SPACE.md, padding: SPACE.sm },
  compactBenefits: { gap: SPACE.sm, paddingVertical: SPACE.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
