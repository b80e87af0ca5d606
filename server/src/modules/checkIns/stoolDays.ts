import type { CheckIn } from './checkIn.schemas.ts';

const MAX_HARD_STOOL_TYPE = 2;
const MIN_LOOSE_STOOL_TYPE = 6;

interface StoolDayCounts {
  /** Includes the days with no bowel movement. */
  hardCount: number;
  looseCount: number;
  regularCount: number;
  /** Excludes the days with no stool answer. */
  totalCount: number;
}

export function countStoolDays(
  checkIns: Pick<CheckIn, 'stoolType' | 'hasNoBowelMovement'>[],
): StoolDayCounts {
  const stoolTypes = checkIns.flatMap(({ stoolType, hasNoBowelMovement }) =>
    hasNoBowelMovement ? MAX_HARD_STOOL_TYPE : (stoolType ?? []),
  );
  const hardCount = stoolTypes.filter(
    type => type <= MAX_HARD_STOOL_TYPE,
  ).length;
  const looseCount = stoolTypes.filter(
    type => type >= MIN_LOOSE_STOOL_TYPE,
  ).length;
  const totalCount = stoolTypes.length;
  return {
    hardCount,
    looseCount,
    totalCount,
    regularCount: totalCount - hardCount - looseCount,
  };
}
