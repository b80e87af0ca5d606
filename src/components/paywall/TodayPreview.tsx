import type { ReactElement } from 'react';
import type { SavedIntake } from '../../types/api.generated';
import { Callout } from '../common/Callout';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { PictureTile } from '../common/Tile';

export function TodayPreview({ result }: SavedIntake): ReactElement {
  const { focusAreas, nextStep } = result;

  return (
    <>
      <SectionHeader title="What your days focus on" />
      <ListCard>
        {focusAreas.map(({ key, title, answerLabels, pictureKey }) => (
          <ListRow
            key={key}
            title={title}
            subtitle={answerLabels.join(' · ')}
            leading={<PictureTile pictureKey={pictureKey} />}
          />
        ))}
      </ListCard>
      {nextStep.kind === 'try_today' && (
        <Callout title="Free to try today">{nextStep.text}</Callout>
      )}
    </>
  );
}
