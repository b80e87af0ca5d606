import { CONTEXT_VOCABULARIES } from './contextVocabularies.ts';
import { SELF_HARM_VOCABULARIES } from './selfHarmVocabularies.ts';
import { SYMPTOM_VOCABULARIES } from './symptomVocabularies.ts';

export const VOCABULARIES = {
  ...CONTEXT_VOCABULARIES,
  ...SYMPTOM_VOCABULARIES,
  ...SELF_HARM_VOCABULARIES,
};
