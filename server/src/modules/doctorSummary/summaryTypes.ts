import type { IsoDate } from '../../common/dates.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import type { Outcome } from '../plan/planTypes.ts';
import type { SupplementEntry } from '../supplements/supplement.schemas.ts';

export const SUMMARY_WEEK_COUNT = 12;

export interface DatedText {
  date: IsoDate;
  text: string;
}

export interface SummaryRecords {
  email: string;
  today: IsoDate;
  intake: { date: IsoDate; answers: IntakeAnswers } | null;
  /** The `SUMMARY_WEEK_COUNT` weeks up to the latest check-in, oldest first. */
  checkIns: CheckIn[];
  /** The user's recent chat messages that raised a warning. */
  flaggedMessages: DatedText[];
  supplements: Pick<SupplementEntry, 'name' | 'dose' | 'slot' | 'startDate'>[];
  planOutcomes: (Pick<Outcome, 'result' | 'date'> & {
    interventionKey: string;
  })[];
}

/** How much of the unbounded content is printed. No limit applies to a red flag. */
export interface ContentLimits {
  maxListLength: number;
  maxNoteCount: number;
  maxNoteLength: number;
  hasSupplementDetails: boolean;
}

export interface SummaryRow {
  label: string;
  text: string;
  /** Secondary text below `text`. */
  detail?: string;
  isEmphasized?: boolean;
}

export interface SummarySection {
  title: string;
  rows: SummaryRow[];
}

export interface RedFlagSection extends SummarySection {
  tone: 'danger' | 'caution' | 'neutral';
}
