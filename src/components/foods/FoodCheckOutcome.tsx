import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFoodCheck } from '../../hooks/useFoods';
import { getErrorMessage } from '../../services/apiError';
import type {
  FoodCheckRequestInput,
  FoodCheckResponse,
} from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BannerButton } from '../common/BannerButton';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DoctorFirstBanner } from '../common/DoctorFirstBanner';
import { Skeleton } from '../common/Skeleton';
import { FoodChips } from './FoodChips';
import { FoodResultCard } from './FoodResultCard';
import { VERDICT_APPEARANCES } from './verdictAppearances';

const SUGGESTIONS_TITLE = 'Did you mean…';
const UNKNOWN_FOOD_TITLE = 'We do not know that food';

function buildAnnouncement({
  notice,
  result,
  suggestions,
}: FoodCheckResponse): string {
  if (notice !== null) {
    return `${notice.title}. ${notice.message}`;
  }
  if (result !== null) {
    return `${result.label}: ${VERDICT_APPEARANCES[result.verdict].label}`;
  }
  return suggestions.length > 0 ? SUGGESTIONS_TITLE : UNKNOWN_FOOD_TITLE;
}

interface FoodCheckOutcomeProps {
  request: FoodCheckRequestInput;
  onSelect: (foodName: string) => void;
  onConfirmSpelling: () => void;
}

export function FoodCheckOutcome({
  request,
  onSelect,
  onConfirmSpelling,
}: FoodCheckOutcomeProps): ReactElement {
  const { data, error, isPaused, refetch } = useFoodCheck(request);
  useAnnouncement(data && buildAnnouncement(data));

  if (data === undefined && isPaused) {
    return (
      <Banner
        tone="info"
        icon="cloud-offline-outline"
        title="Needs connection"
        message="We will check this as soon as you are back online."
      />
    );
  }
  if (error !== null) {
    return (
      <Banner
        tone="caution"
        icon="alert-circle-outline"
        title="That did not load"
        message={getErrorMessage(error)}
      >
        <BannerButton
          label="Try again"
          icon="refresh"
          color="caution"
          onPress={() => void refetch()}
        />
      </Banner>
    );
  }
  if (data === undefined) {
    return <Skeleton shapes={['row', 140]} />;
  }

  const { result, suggestions, notice } = data;
  if (result !== null || notice !== null) {
    return (
      <>
        <DoctorFirstBanner notice={notice} />
        {result && (
          <FoodResultCard
            key={result.label}
            result={result}
            onSelectSwap={onSelect}
          />
        )}
      </>
    );
  }
  if (suggestions.length > 0) {
    return (
      <Card>
        <AppText role="heading" variant="heading">
          {SUGGESTIONS_TITLE}
        </AppText>
        <FoodChips foods={suggestions} onSelect={onSelect} />
        <Button
          label={`No, check “${request.food}”`}
          variant="secondary"
          isCompact
          onPress={onConfirmSpelling}
        />
      </Card>
    );
  }
  return (
    <Banner
      tone="info"
      icon="help-circle-outline"
      title={UNKNOWN_FOOD_TITLE}
      message="Check the spelling, or try one main ingredient at a time."
    />
  );
}
