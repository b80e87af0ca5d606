import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { listFlaggedTexts, type FlaggedText } from '../flaggedTexts.ts';
import { buildHistorySection, buildSymptomSection } from '../intakeSections.ts';
import { buildRedFlagSection } from '../redFlagSection.ts';
import {
  buildSupplementSection,
  buildTriedSection,
} from '../remedySections.ts';
import type { ContentLimits, SummaryRecords } from '../summaryTypes.ts';
import {
  createColumnsBlock,
  createPanelBlock,
  createRuleBlock,
  createTitledBlock,
  stackBlocks,
  type Block,
} from './blocks.ts';
import { createCheckInBlock } from './checkInBlock.ts';
import { drawFooter, drawHeader, SUMMARY_TITLE } from './pageFrame.ts';
import type { PdfDocument } from './text.ts';
import {
  CONTENT_BOTTOM,
  CONTENT_TOP,
  CONTENT_WIDTH,
  FONTS,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
} from './theme.ts';

interface Density extends ContentLimits {
  fontSize: number;
  chartHeight: number;
}

const CONTENT_HEIGHT = CONTENT_BOTTOM - CONTENT_TOP;
const MAX_CHART_HEIGHT = 230;
const SECTION_GAP_SCALE = 1.5;
const WRITING_LINE_HEIGHT = 24;
const MIN_WRITING_LINE_COUNT = 2;
const FONT_REDUCTION_FACTOR = 0.96;

const INITIAL_DENSITY: Density = {
  fontSize: 10,
  chartHeight: 170,
  maxListLength: Infinity,
  maxNoteCount: 4,
  maxNoteLength: 260,
  hasSupplementDetails: true,
};

/** Applied cumulatively until the page fits. After the last one, only the font size decreases. */
const DENSITY_STEPS: Partial<Density>[] = [
  { fontSize: 9.5 },
  { fontSize: 9, chartHeight: 150 },
  { fontSize: 8.5, maxNoteCount: 3, maxNoteLength: 180 },
  { fontSize: 8, chartHeight: 120 },
  { hasSupplementDetails: false },
  { fontSize: 7.5, maxNoteCount: 2 },
  { maxListLength: 10 },
  { maxListLength: 6, maxNoteLength: 90 },
  { maxListLength: 3, maxNoteCount: 1 },
];

function createBody(
  document: PdfDocument,
  records: SummaryRecords,
  flaggedTexts: FlaggedText[],
  density: Density,
): Block {
  const { fontSize, chartHeight } = density;
  const context = { document, fontSize, width: CONTENT_WIDTH };
  return stackBlocks(
    [
      createPanelBlock(
        context,
        buildRedFlagSection(records, flaggedTexts, density),
      ),
      createColumnsBlock(
        context,
        buildSymptomSection(records),
        buildHistorySection(records),
      ),
      createColumnsBlock(
        context,
        buildTriedSection(records, density),
        buildSupplementSection(records, density),
      ),
      createCheckInBlock(context, records.checkIns, chartHeight),
    ],
    fontSize * SECTION_GAP_SCALE,
  );
}

/** Returns the body at the first density that fits. The chart takes the remaining height. */
function fitBody(
  document: PdfDocument,
  records: SummaryRecords,
  flaggedTexts: FlaggedText[],
): Block {
  let density = INITIAL_DENSITY;
  let body = createBody(document, records, flaggedTexts, density);
  for (let stepIndex = 0; body.height > CONTENT_HEIGHT; stepIndex++) {
    const step = DENSITY_STEPS[stepIndex] ?? {
      fontSize: density.fontSize * FONT_REDUCTION_FACTOR,
    };
    density = { ...density, ...step };
    body = createBody(document, records, flaggedTexts, density);
  }
  const chartHeight = Math.min(
    density.chartHeight + CONTENT_HEIGHT - body.height,
    MAX_CHART_HEIGHT,
  );
  return createBody(document, records, flaggedTexts, {
    ...density,
    chartHeight,
  });
}

/** Fills the space below `bodyBottom` with lines to write on, when enough remains. */
function drawVisitNotes(document: PdfDocument, bodyBottom: number): void {
  const { fontSize } = INITIAL_DENSITY;
  const context = { document, fontSize, width: CONTENT_WIDTH };
  const top = bodyBottom + fontSize * SECTION_GAP_SCALE;
  const heading = createTitledBlock(context, 'Notes from the visit', []);
  const lineCount = Math.floor(
    (CONTENT_BOTTOM - top - heading.height) / WRITING_LINE_HEIGHT,
  );
  if (lineCount >= MIN_WRITING_LINE_COUNT) {
    // The footer's rule is the last line.
    const rules = Array.from({ length: lineCount - 1 }, () =>
      createRuleBlock(context),
    );
    stackBlocks([heading, ...rules], WRITING_LINE_HEIGHT).drawAt(
      PAGE_MARGIN,
      top,
    );
  }
}

/** Renders `records` as a PDF of exactly one page. */
export async function renderSummary(records: SummaryRecords): Promise<Buffer> {
  const flaggedTexts = await listFlaggedTexts(records);
  const document = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: PAGE_MARGIN,
    font: FONTS.regular,
    lang: 'en-US',
    info: { Title: SUMMARY_TITLE, Creator: 'Lovage' },
  });
  drawHeader(document, records);
  const body = fitBody(document, records, flaggedTexts);
  body.drawAt(PAGE_MARGIN, CONTENT_TOP);
  drawVisitNotes(document, CONTENT_TOP + body.height);
  drawFooter(document);
  document.end();
  return buffer(document);
}
