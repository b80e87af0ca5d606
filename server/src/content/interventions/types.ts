import type { FocusAreaKey } from '../focusAreas.ts';
import type { Remedy } from '../intakeAnswers.ts';
import { METRICS } from '../metrics.ts';
import type { PhaseKey } from '../phases.ts';
import type { PictureKey } from '../pictures.ts';
import type { SupplementSlot } from '../supplementSlots.ts';
import type { EvidenceGrade, SourceKey } from './sources.ts';
import type { Contraindication, Trait } from './traits.ts';

export const INTERVENTION_KINDS = [
  'nutrition',
  'lifestyle',
  'supplement',
] as const;

export type InterventionKind = (typeof INTERVENTION_KINDS)[number];

/** `stool` is the share of days without a regular stool. */
export const TARGET_METRICS = [...METRICS, 'stool'] as const;

export type TargetMetric = (typeof TARGET_METRICS)[number];

/** Applies to a user who has any of `traits`. `benefit` follows the cited traits in the reason. */
interface Indication {
  traits: Trait[];
  benefit: string;
}

export interface Intervention {
  /** Stored in users' plans: never rename or remove one. Retire it with `phases: []`. */
  key: string;
  kind: InterventionKind;
  title: string;
  pictureKey: PictureKey;
  /** The phases in which it may start. */
  phases: readonly PhaseKey[];
  focusAreaKeys: FocusAreaKey[];
  /** The intake remedies of which it is a variant. */
  remedyKeys?: Remedy[];
  /** Another intervention of which it is a variant. Variants never run together, and fail together. */
  variantOfKey?: string;
  /** The metric for a user whose matched traits name none. */
  targetMetric: TargetMetric;
  indications: Indication[];
  /** Traits that raise its rank and may be cited, but do not justify it alone. */
  supportingTraits?: Trait[];
  /** With this trait, no review removes it. */
  requiredByTrait?: Trait;
  /** With this trait, it is not selected. It may still follow a restriction. */
  deferredByTrait?: Trait;
  contraindications: Contraindication[];
  /** Interventions that are never in the plan beside it. Declaring one side is enough. */
  incompatibleKeys?: string[];
  amount: string;
  /** The amount after a weekly review steps it up. */
  increasedAmount?: string;
  slot?: SupplementSlot;
  instructions: string;
  expectation: string;
  stopAdvice: string;
  /** Completes "Skip this if …", for exclusions that the intake does not ask about. */
  skipIf?: string;
  /** The days after which a review may judge it ineffective. */
  trialDays: number;
  /** Whether it applies on some days only, so that few logs do not mean low adherence. */
  isOccasional?: boolean;
  /** Whether it ends by itself after `trialDays`. */
  isTimeLimited?: boolean;
  /** Marks a restriction, and names the intervention that must follow it. */
  reintroductionKey?: string;
  /** Replaces `reintroductionKey` when check-ins show that the restriction did not help. */
  unhelpfulReintroductionKey?: string;
  evidenceGrade: EvidenceGrade;
  sourceKey: SourceKey;
}
