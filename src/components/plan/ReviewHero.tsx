import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { CHANGE_APPEARANCES } from '../../constants/plan';
import { formatDate } from '../../helpers/dates';
import {
  describeReviewOutcome,
  listAdjustments,
} from '../../helpers/planReview';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import type { PlanChange, PlanReview } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/HeroCard';
import { HeroHeading } from '../common/HeroHeading';
import { Picture } from '../common/Picture';

function ChangeTile({ change }: { change: PlanChange }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { label, tone } = CHANGE_APPEARANCES[change.action];

  return (
    <View accessible style={[styles.tile, !hasLargeText && styles.row]}>
      {!hasLargeText && <Picture pictureKey={change.pictureKey} size={24} />}
      <AppText
        variant="smallStrong"
        color="heroText"
        style={!hasLargeText && styles.title}
      >
        {change.title}
      </AppText>
      <AppText
        variant="label"
        color={tone === 'caution' ? 'heroCaution' : 'heroAccent'}
      >
        {label}
      </AppText>
    </View>
  );
}

export function ReviewHero({ review }: { review: PlanReview }): ReactElement {
  const styles = useStyles();
  const adjustments = listAdjustments(review);

  return (
    <HeroCard>
      <HeroHeading
        overline={`${review.title} · ${formatDate(review.date, 'short')}`}
        title={describeReviewOutcome(review)}
      />
      {adjustments.length > 0 && (
        <View style={styles.tiles}>
          {adjustments.map((change, index) => (
            <ChangeTile key={index} change={change} />
          ))}
        </View>
      )}
    </HeroCard>
  );
}

const useStyles = createStylesHook(colors => ({
  tiles: { gap: SPACE.xs },
  tile: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.heroTile,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
}));
