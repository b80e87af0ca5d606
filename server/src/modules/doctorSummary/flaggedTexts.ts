import { setImmediate } from 'node:timers/promises';
import pluralize from 'pluralize';
import type { IsoDate } from '../../common/dates.ts';
import { capitalizeText, formatList } from '../../common/text.ts';
import { SYMPTOM_CONCEPTS } from '../../content/triage/concepts.ts';
import type { SymptomConcept } from '../../content/triage/types.ts';
import { findConcepts } from '../triage/conceptMatcher.ts';
import { isIncludedInAnother } from '../triage/textNotice.ts';
import { convertToPrintableText } from './printableText.ts';
import {
  formatShortDate,
  joinItems,
  quoteUserText,
  sortNewestFirst,
} from './summaryFormat.ts';
import type {
  ContentLimits,
  DatedText,
  SummaryRecords,
  SummaryRow,
} from './summaryTypes.ts';

const SOURCES = ['check-in note', 'chat message'] as const;
const UNNAMED_WARNING_LABEL = 'A possible warning sign';

/** A note or message that raised a warning. */
export interface FlaggedText extends DatedText {
  source: (typeof SOURCES)[number];
  concepts: SymptomConcept[];
}

function findWarningConcepts(text: string): SymptomConcept[] {
  const concepts = findConcepts(text);
  return concepts.filter(
    concept =>
      concept.tier !== 'precaution' && !isIncludedInAnother(concept, concepts),
  );
}

/** Concept labels are in the second person, and the page is in the first. */
function formatConceptLabel({ label }: SymptomConcept): string {
  return capitalizeText(
    label
      .replace(/\byour/g, 'my')
      .replace(/\byou are\b/g, 'I am')
      .replace(/(?<=\b(?:that|when) )you\b/g, 'I')
      .replace(/\byou\b/g, 'me'),
  );
}

export function describeWarnings(text: string): string {
  return joinItems(findWarningConcepts(text).map(formatConceptLabel));
}

/** Returns the flagged notes and messages, newest first. */
export async function listFlaggedTexts({
  checkIns,
  flaggedMessages,
}: SummaryRecords): Promise<FlaggedText[]> {
  const textsBySource = {
    'check-in note': checkIns
      .filter(({ doctorNotice }) => doctorNotice !== null)
      .map(({ date, note }) => ({ date, text: note })),
    'chat message': flaggedMessages,
  };
  const flaggedTexts: FlaggedText[] = [];
  for (const source of SOURCES) {
    for (const { date, text } of textsBySource[source]) {
      flaggedTexts.push({
        source,
        date,
        text,
        concepts: findWarningConcepts(text),
      });
      // Matching a long text takes milliseconds, so hundreds in a row would block the event loop.
      await setImmediate();
    }
  }
  return sortNewestFirst(flaggedTexts);
}

/** Names each warning in `flaggedTexts` once with its latest date, most urgent first. */
function listWarningLabels(
  flaggedTexts: FlaggedText[],
  today: IsoDate,
): string[] {
  const warnings = [
    ...SYMPTOM_CONCEPTS.map(concept => ({
      label: formatConceptLabel(concept),
      latest: flaggedTexts.find(({ concepts }) => concepts.includes(concept)),
    })),
    // The coach model can raise a warning for text that matches no concept.
    {
      label: UNNAMED_WARNING_LABEL,
      latest: flaggedTexts.find(({ concepts }) => concepts.length === 0),
    },
  ];
  return warnings.flatMap(({ label, latest }) =>
    latest ? [`${label} (${formatShortDate(latest.date, today)})`] : [],
  );
}

function describeSources(flaggedTexts: FlaggedText[]): string {
  const phrases = SOURCES.flatMap(source => {
    const { length } = flaggedTexts.filter(text => text.source === source);
    return length > 0 ? [pluralize(source, length, true)] : [];
  });
  return `Matched automatically in ${formatList(phrases)}.`;
}

/** Quotes the latest notes, and names the warnings of every text that is not quoted in full. */
export function buildFlaggedTextRows(
  flaggedTexts: FlaggedText[],
  today: IsoDate,
  { maxNoteCount, maxNoteLength }: ContentLimits,
): SummaryRow[] {
  const quotedNotes = flaggedTexts
    .filter(({ source }) => source === 'check-in note')
    .slice(0, maxNoteCount);
  const remainingTexts = flaggedTexts.filter(
    flagged =>
      !quotedNotes.includes(flagged) ||
      convertToPrintableText(flagged.text).length > maxNoteLength,
  );
  return [
    ...quotedNotes.map(({ date, text }, index) => ({
      label: index === 0 ? 'In my notes' : '',
      text: `${formatShortDate(date, today)}: ${quoteUserText(text, maxNoteLength)}`,
    })),
    {
      label: 'Mentioned',
      text: joinItems(listWarningLabels(remainingTexts, today)),
      detail: describeSources(remainingTexts),
    },
  ];
}
