import type { DoctorNotice } from '../../common/schemas.ts';
import { formatList } from '../../common/text.ts';
import {
  GENERAL_OPENINGS,
  NOTICE_WORDING,
} from '../../content/triage/notices.ts';
import type { SymptomConcept } from '../../content/triage/types.ts';
import { findConcepts } from './conceptMatcher.ts';
import type { Urgency } from './triageText.ts';

const MAX_LABEL_COUNT = 3;

/** Builds a notice that names no symptom, for an `urgency` raised by the coach model. */
export function buildGeneralNotice(
  urgency: Exclude<Urgency, 'none'>,
): DoctorNotice {
  const { level, title, advice } = NOTICE_WORDING[urgency];
  return { level, title, message: `${GENERAL_OPENINGS[urgency]} ${advice}` };
}

/** Returns whether the label of one of `concepts` already names this concept. */
export function isIncludedInAnother(
  { includedIn = [] }: SymptomConcept,
  concepts: SymptomConcept[],
): boolean {
  return concepts.some(({ key }) => includedIn.includes(key));
}

function buildConceptNotice(concepts: SymptomConcept[]): DoctorNotice | null {
  const [mostUrgentConcept] = concepts;
  if (mostUrgentConcept === undefined) {
    return null;
  }
  const { level, title, advice } = NOTICE_WORDING[mostUrgentConcept.tier];
  const labels = concepts
    .filter(concept => NOTICE_WORDING[concept.tier].level === level)
    .filter(concept => !isIncludedInAnother(concept, concepts))
    .slice(0, MAX_LABEL_COUNT)
    .map(concept => concept.label);
  return {
    level,
    title,
    message: `You mentioned ${formatList(labels)}. ${advice}`,
    ...mostUrgentConcept.wording,
  };
}

/** Builds the notice for the most urgent symptoms in `text`, or returns null when its urgency is `none`. */
export function buildTextNotice(text: string): DoctorNotice | null {
  return buildConceptNotice(
    findConcepts(text).filter(concept => concept.tier !== 'precaution'),
  );
}

/** Builds the notice for a pregnancy, medicine or condition that `text` discloses, or returns null. */
export function buildPrecautionNotice(text: string): DoctorNotice | null {
  return buildConceptNotice(
    findConcepts(text).filter(concept => concept.tier === 'precaution'),
  );
}
