import type { DoctorNotice } from '../../common/schemas.ts';
import type { Food } from '../../content/foods/foodTypes.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import type { FoodJudgment } from '../foods/verdictTypes.ts';
import type { PlanItemView } from '../plan/plan.schemas.ts';
import type {
  CautionCheck,
  SupplementEntry,
} from '../supplements/supplement.schemas.ts';
import type { PeriodSummary } from '../trends/trend.schemas.ts';
import type { Urgency } from '../triage/triageText.ts';

export interface ChatTurn {
  role: 'user' | 'assistant';
  text: string;
}

/** Something that the coach must not suggest to this user. */
export interface Exclusion {
  title: string;
  reason: string;
}

export type PlanItemFacts = Pick<
  PlanItemView,
  | 'title'
  | 'kind'
  | 'amount'
  | 'slot'
  | 'reason'
  | 'instructions'
  | 'expectation'
  | 'stopAdvice'
  | 'skipIf'
  | 'requiresClinician'
>;

export interface PlanSummary {
  /** For example, "Day 30 of Rebalance". */
  dayLabel: string;
  isPaused: boolean;
  weekTheme: string;
  items: PlanItemFacts[];
  /** From the red flags in the intake, or from how symptoms have gone since. */
  doctorAdvice: string[];
}

/** The last 7 days, compared with the 7 days before them. */
export type RecentTrend = Pick<PeriodSummary, 'checkInCount' | 'metrics'>;

export interface FoodFacts extends Omit<FoodJudgment, 'swaps'> {
  name: string;
  swaps: string[];
}

export interface SupplementFacts {
  name: string;
  cautionCheck: CautionCheck;
  planItem: PlanItemFacts | null;
  exclusionReason: string | null;
}

export interface ReplyRequest {
  memoryNote: string | null;
  profile: IntakeAnswers;
  exclusions: Exclusion[];
  plan: PlanSummary;
  trackedSupplements: Pick<SupplementEntry, 'name' | 'dose' | 'slot'>[];
  trend: RecentTrend;
  /** The catalog foods that the last message names. */
  foods: FoodFacts[];
  /** The listed supplements that the last message names. */
  supplements: SupplementFacts[];
  /** The notice that is already shown for the last message. */
  doctorNotice: DoctorNotice | null;
  /** Oldest first. The last one is the message to answer. */
  messages: ChatTurn[];
}

export interface CoachReply {
  /** Markdown. */
  text: string;
  urgency: Urgency;
}

export interface MemoryRequest {
  memoryNote: string | null;
  /** The messages that `memoryNote` does not cover yet, oldest first. */
  messages: ChatTurn[];
}

/** Keeps the invariants of a catalog entry, so with a `key` and a `pictureKey` it is a `Food`. */
export type FoodEstimate = Pick<
  Food,
  | 'label'
  | 'category'
  | 'fodmapLevel'
  | 'fodmaps'
  | 'irritants'
  | 'foodGroups'
  | 'allergens'
  | 'animalProduct'
  | 'hazards'
>;

/** Every method rejects on a failure and when `signal` aborts. Call them through `callCoachModel`. */
export interface CoachModel {
  generateReply(
    request: ReplyRequest,
    signal: AbortSignal,
  ): Promise<CoachReply>;
  summarizeMemory(request: MemoryRequest, signal: AbortSignal): Promise<string>;
  /** Resolves to null when `name` is not a food or drink. */
  estimateFood(name: string, signal: AbortSignal): Promise<FoodEstimate | null>;
}
