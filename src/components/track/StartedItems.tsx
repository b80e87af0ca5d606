import type { ReactElement } from 'react';
import { filterByRange, type DateRange } from '../../helpers/dateRanges';
import type { StartMarker } from '../../types/api.generated';
import { IconLine } from './IconLine';

interface StartedItemsProps {
  markers: StartMarker[];
  range: DateRange;
}

export function StartedItems({
  markers,
  range,
}: StartedItemsProps): ReactElement | null {
  const titles = filterByRange(markers, range).flatMap(marker => marker.titles);
  if (titles.length === 0) {
    return null;
  }
  return (
    <IconLine icon="flag" color="primary">
      Started: {titles.join(' · ')}
    </IconLine>
  );
}
