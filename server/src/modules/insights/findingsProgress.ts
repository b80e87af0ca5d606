import { MIN_DIARY_DAY_COUNT } from './diaryAnalysis.ts';

export interface FindingsProgress {
  /** `collecting` needs more check-ins, `scheduled` is analyzed next Monday, and `analyzed` has a result. */
  status: 'collecting' | 'scheduled' | 'analyzed';
  requiredCheckInCount: number;
  /** 0 unless `status` is `collecting`. */
  remainingCheckInCount: number;
}

function buildProgress(
  status: FindingsProgress['status'],
  remainingCheckInCount = 0,
): FindingsProgress {
  return {
    status,
    requiredCheckInCount: MIN_DIARY_DAY_COUNT,
    remainingCheckInCount,
  };
}

/** `checkInCount` covers the current analysis window, and `nextCheckInCount` next Monday's. */
export function getFindingsProgress(
  checkInCount: number,
  nextCheckInCount: number,
): FindingsProgress {
  if (checkInCount >= MIN_DIARY_DAY_COUNT) {
    return buildProgress('analyzed');
  }
  if (nextCheckInCount >= MIN_DIARY_DAY_COUNT) {
    return buildProgress('scheduled');
  }
  return buildProgress('collecting', MIN_DIARY_DAY_COUNT - nextCheckInCount);
}
