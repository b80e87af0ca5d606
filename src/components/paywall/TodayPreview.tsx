import type { ReactElement } from 'react';
import type { SavedIntake } from '../../types/api.generated';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { PictureTile } from '../common/Tile';

const MAX_LABEL_COUNT = 2;

export function TodayPreview({ result }: SavedIntake): ReactElement {
  return (
    <>
      <SectionHeader title="What your days focus on" />
      <ListCard>
        {result.focusAreas.map(({ key, title, answerLabels, pictureKey }) => (
          <ListRow
            key={key}
            title={title}
            subtitle={answerLabels.slice(0, MAX_LABEL_COUNT).join(' · ')}
            leading={<PictureTile pictureKey={pictureKey} />}
          />
        ))}
        <ListRow
          title="A daily check-in"
          subtitle="Bloating, gas, pain and energy"
          leading={<PictureTile pictureKey="memo" />}
        />
      </ListCard>
    </>
  );
}
