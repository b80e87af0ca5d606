// `PlanState`, `PlanItemDetails` and `ReviewDetails` are stored: a new field must be optional.
import type { DateRange, IsoDate } from '../../common/dates.ts';
import type { DoctorNotice } from '../../common/schemas.ts';
import type { FocusAreaKey } from '../../content/focusAreas.ts';
import type { IntakeAnswers, Remedy } from '../../content/intakeAnswers.ts';
import type { Trait } from '../../content/interventions/traits.ts';
import type { InterventionKind } from '../../content/interventions/types.ts';
import type { PhaseKey } from '../../content/phases.ts';
import type {
  PlanChange,
  PlanReview,
  ReplacementReason,
  SafetyRemoval,
} from './plan.schemas.ts';
import type { Measurement } from './traits/measurements.ts';

export interface PlanItemDetails {
  interventionKey: string;
  kind: InterventionKind;
  title: string;
  /** The phase in which the item started. */
  phase: PhaseKey;
  summary: string;
  reason: string;
  citedTraits: Trait[];
  /** Null when check-ins do not measure what the item is for. */
  baseline: Measurement | null;
  /** For a supplement, the starting values of the symptoms that a side effect would raise. */
  sideEffectBaselines: Measurement[];
  isInitial: boolean;
  isAmountIncreased: boolean;
  /** On a supplement withdrawal, the intervention that is left out. */
  withdrawnKey?: string;
}

export interface PlanItem extends PlanItemDetails {
  id: string;
  startDate: IsoDate;
  /** Inclusive, and null while the item is current. */
  endDate: IsoDate | null;
}

export type OutcomeResult =
  | ReplacementReason
  | 'worsened'
  | 'ineffective'
  | 'contraindicated'
  | 'completed'
  | 'retired'
  | 'untracked'
  | 'helpful'
  | 'required';

/** What was last learned about an intervention. */
export interface Outcome {
  result: OutcomeResult;
  explanation: string;
  date: IsoDate;
}

/** A remedy that helped before the intake. `id` links it to a supplement entry. */
export interface WorkingRemedy {
  id: string;
  remedyKey: Remedy;
}

export type ReviewDetails = Omit<PlanReview, 'id' | 'weekNumber' | 'date'>;

export interface PlanState {
  answers: IntakeAnswers;
  /** Derived from `answers` at each update, because triaging their text would dominate a read. */
  doctorNotice: DoctorNotice | null;
  focusAreaKeys: FocusAreaKey[];
  /** The phase for which the items were selected. */
  phase: PhaseKey;
  reviewedWeekCount: number;
  /** The current items, and those whose last date can still be logged. */
  items: PlanItem[];
  workingRemedies: WorkingRemedy[];
  /** Keyed by intervention. */
  outcomes: Record<string, Outcome>;
  /** When a supplement last started, or last stopped for a side effect. */
  supplementChangeDate: IsoDate | null;
  /** Changes that the next review reports. */
  pendingChanges: PlanChange[];
  latestReview: PlanReview | null;
  safetyRemovals: SafetyRemoval[];
  doctorSuggestion: DoctorNotice | null;
}

export interface PlanSchedule {
  startDate: IsoDate;
  /** A pause in progress is stored at its maximum length, and resuming shortens it. */
  pausedRanges: DateRange[];
}

export interface StoredPlan extends PlanSchedule {
  id: string;
  intakeId: string;
  version: number;
  endDate: IsoDate | null;
  state: PlanState;
  generatedAt: Date;
}
