import type { DoctorNotice } from '../../common/schemas.ts';
import { formatList } from '../../common/text.ts';
import { SYMPTOM_CONCEPTS } from '../../content/triage/concepts.ts';
import {
  NOTICE_WORDING,
  SELF_HARM_WORDING,
} from '../../content/triage/notices.ts';
import { triageText, type Urgency } from './triageText.ts';

/** Builds a notice that names no symptom, for an `urgency` raised by the coach model. */
export function buildGeneralNotice(
  urgency: Exclude<Urgency, 'none'>,
): DoctorNotice {
  const { title, generalOpening, advice } = NOTICE_WORDING[urgency];
  return { level: urgency, title, message: `${generalOpening} ${advice}` };
}

/** Builds the notice for the red flags in `text`, or returns null when it has none. */
export function buildTextNotice(text: string): DoctorNotice | null {
  const { urgency, conceptKeys } = triageText(text);
  if (urgency === 'none') {
    return null;
  }
  if (conceptKeys.includes('self_harm')) {
    return { level: urgency, ...SELF_HARM_WORDING };
  }
  const labels = SYMPTOM_CONCEPTS.filter(concept =>
    conceptKeys.includes(concept.key),
  ).map(concept => concept.label);
  const { title, advice } = NOTICE_WORDING[urgency];
  return {
    level: urgency,
    title,
    message: `You mentioned ${formatList(labels)}. ${advice}`,
  };
}
