import { tokenizeText } from '../../common/text.ts';
import { SYMPTOM_CONCEPTS } from '../../content/triage/concepts.ts';

export type Urgency = 'none' | 'doctor' | 'emergency';

interface TriageResult {
  urgency: Urgency;
  conceptKeys: string[];
}

/** Screens `text` for red-flag symptoms. */
export function triageText(text: string): TriageResult {
  const words = ` ${tokenizeText(text).join(' ')} `;
  const concepts = SYMPTOM_CONCEPTS.filter(concept =>
    concept.phrases.some(phrase => words.includes(` ${phrase} `)),
  );
  return {
    urgency: concepts[0]?.urgency ?? 'none',
    conceptKeys: concepts.map(concept => concept.key),
  };
}
