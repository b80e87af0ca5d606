import type { LifestyleFactor, SymptomTiming } from './intakeAnswers.ts';

/** A fact derived from one or more answers. `deriveSignals` defines each one. */
export type SignalKey =
  | SymptomTiming
  | LifestyleFactor
  | 'bloating'
  | 'gas'
  | 'bloating_or_gas'
  | 'marked_bloating_or_gas'
  | 'pain'
  | 'marked_pain'
  | 'heartburn'
  | 'nausea'
  | 'bowel_symptom'
  | 'hard_stools'
  | 'loose_stools'
  | 'alternating_stools'
  | 'high_stress'
  | 'low_energy'
  | 'inulin_worsened'
  | 'testable_dairy'
  | 'testable_foods'
  | 'testable_wheat'
  | 'pregnant'
  | 'antibiotic'
  | 'doctor_visit'
  | 'fiber_unsafe'
  | 'fluids_unsafe'
  | 'restriction_unsafe';

/** The user's own terms, for the signals that different answers can raise. */
export interface AnswerTerms {
  /** "bloating", "gas" or "bloating and gas". */
  bloatingOrGas: string;
  /** The part of `bloatingOrGas` with a marked score. */
  markedBloatingOrGas: string;
  /** "cramps" or "belly pain". */
  pain: string;
  /** "constipation" or "hard stools". */
  hardStools: string;
  /** The suspected foods that a plan can test, other than dairy. */
  foods: string;
}

/** Text that applies when the user has every signal in `requires` and none in `excludes`. */
export interface AnswerRule {
  requires: SignalKey[];
  excludes?: SignalKey[];
  text: string | ((terms: AnswerTerms) => string);
}
