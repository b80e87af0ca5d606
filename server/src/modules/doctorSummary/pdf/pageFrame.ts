import { AGE_BAND_OPTIONS } from '../../../content/questionOptions.ts';
import { formatLongDate, joinItems } from '../summaryFormat.ts';
import { SUMMARY_WEEK_COUNT, type SummaryRecords } from '../summaryTypes.ts';
import { CAPTION_STYLE, drawRule, drawText, type PdfDocument } from './text.ts';
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  PAGE_MARGIN,
  PAGE_WIDTH,
} from './theme.ts';

export const SUMMARY_TITLE = 'Gut health summary for my doctor';

const DISCLAIMER =
  'Self-reported and not a diagnosis. Lovage is an educational app, and no clinician has reviewed this page.';
const METHOD_NOTE = `Check-ins and chat cover up to ${SUMMARY_WEEK_COUNT} weeks. Warnings in notes and chat are matched automatically and can be wrong or incomplete.`;

const HEADER_TOP = 32;
const LOGO_SIZE = 34;
const WORDMARK_WIDTH = 56;

/** The sprig, in a square of `LOGO_UNITS`. */
const LOGO_UNITS = 264;
const STEM_PATH = 'M132 264C127 220 135 180 131 124';
const LEAF_PATH = 'M0 0C-30 -20 -32 -62 0 -100C32 -62 30 -20 0 0Z';
const LEAVES = [
  { left: 130, top: 233, angle: -62, scale: 1.02, color: '#1B7440' },
  { left: 132, top: 219, angle: 60, scale: 1.08, color: '#2E9550' },
  { left: 131, top: 175, angle: -46, scale: 0.94, color: '#43B05C' },
  { left: 133, top: 161, angle: 42, scale: 0.88, color: '#5CC777' },
  { left: 131, top: 127, angle: -3, scale: 0.99, color: '#2E9550' },
];

function drawLogo(document: PdfDocument): void {
  const wordmarkLeft = PAGE_WIDTH - PAGE_MARGIN - WORDMARK_WIDTH;
  document
    .save()
    .translate(wordmarkLeft - LOGO_SIZE, HEADER_TOP - 4)
    .scale(LOGO_SIZE / LOGO_UNITS);
  document.path(STEM_PATH).lineWidth(6).stroke(COLORS.primary);
  for (const { left, top, angle, scale, color } of LEAVES) {
    document.save().translate(left, top).rotate(angle).scale(scale);
    document.path(LEAF_PATH).fill(color).restore();
  }
  document.restore();
  drawText(
    document,
    'Lovage',
    { left: wordmarkLeft, top: HEADER_TOP + 5, width: WORDMARK_WIDTH },
    { fontSize: 15, color: COLORS.primary, isBold: true, align: 'right' },
  );
}

function describeSubject({ email, today, intake }: SummaryRecords): string {
  const intakeFacts = intake
    ? [
        `Intake ${formatLongDate(intake.date)}`,
        `Age ${AGE_BAND_OPTIONS[intake.answers.ageBand].label.toLowerCase()}`,
      ]
    : [];
  return joinItems([
    `Prepared ${formatLongDate(today)}`,
    ...intakeFacts,
    email,
  ]);
}

export function drawHeader(
  document: PdfDocument,
  records: SummaryRecords,
): void {
  const bounds = { left: PAGE_MARGIN, top: HEADER_TOP, width: CONTENT_WIDTH };
  drawText(document, SUMMARY_TITLE, bounds, { fontSize: 20, isBold: true });
  drawLogo(document);
  drawText(
    document,
    describeSubject(records),
    { ...bounds, top: HEADER_TOP + 32, height: 14 },
    { fontSize: 9, color: COLORS.textMuted },
  );
}

export function drawFooter(document: PdfDocument): void {
  const top = CONTENT_BOTTOM + 10;
  const bounds = { left: PAGE_MARGIN, top, width: CONTENT_WIDTH, height: 12 };
  drawRule(document, bounds);
  drawText(
    document,
    DISCLAIMER,
    { ...bounds, top: top + 4 },
    { ...CAPTION_STYLE, isBold: true },
  );
  drawText(document, METHOD_NOTE, { ...bounds, top: top + 15 }, CAPTION_STYLE);
}
