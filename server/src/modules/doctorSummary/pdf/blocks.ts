import type {
  RedFlagSection,
  SummaryRow,
  SummarySection,
} from '../summaryTypes.ts';
import {
  drawRule,
  drawText,
  measureTextHeight,
  type PdfDocument,
  type TextStyle,
} from './text.ts';
import { COLORS, COLUMN_GAP, TONE_COLORS } from './theme.ts';

/** Sizes and gaps, as multiples of the body font size. */
const HEADING_SCALE = 1.2;
const SECONDARY_SCALE = 0.9;
const LABEL_WIDTH_SCALE = 6.6;
const ROW_GAP_SCALE = 0.35;
const PANEL_PADDING_SCALE = 1.2;
const PANEL_RADIUS = 9;

/** A measured part of the page, which is drawn only when the whole page is known to fit. */
export interface Block {
  height: number;
  drawAt(left: number, top: number): void;
}

export interface LayoutContext {
  document: PdfDocument;
  fontSize: number;
  width: number;
}

export function createTextBlock(
  { document, fontSize, width }: LayoutContext,
  text: string,
  overrides: Partial<TextStyle> = {},
): Block {
  const style = { fontSize, ...overrides };
  return {
    height: measureTextHeight(document, text, width, style),
    drawAt: (left, top) =>
      drawText(document, text, { left, top, width }, style),
  };
}

export function stackBlocks(blocks: Block[], gap: number): Block {
  return {
    height: blocks.reduce((sum, { height }) => sum + height + gap, -gap),
    drawAt(left, top) {
      let blockTop = top;
      for (const block of blocks) {
        block.drawAt(left, blockTop);
        blockTop += block.height + gap;
      }
    },
  };
}

function joinColumns(first: Block, second: Block, secondOffset: number): Block {
  return {
    height: Math.max(first.height, second.height),
    drawAt(left, top) {
      first.drawAt(left, top);
      second.drawAt(left + secondOffset, top);
    },
  };
}

function createRowBlock(context: LayoutContext, row: SummaryRow): Block {
  const labelWidth = context.fontSize * LABEL_WIDTH_SCALE;
  const valueContext = { ...context, width: context.width - labelWidth };
  const valueBlocks = [
    createTextBlock(valueContext, row.text, { isBold: row.isEmphasized }),
  ];
  if (row.detail !== undefined) {
    valueBlocks.push(
      createTextBlock(valueContext, row.detail, {
        fontSize: context.fontSize * SECONDARY_SCALE,
        color: COLORS.textMuted,
      }),
    );
  }
  const label = createTextBlock({ ...context, width: labelWidth }, row.label, {
    color: COLORS.textMuted,
  });
  return joinColumns(label, stackBlocks(valueBlocks, 0), labelWidth);
}

/** Omits the rows that have no text. */
function createRowBlocks(context: LayoutContext, rows: SummaryRow[]): Block[] {
  const blocks = rows
    .filter(({ text }) => text !== '')
    .map(row => createRowBlock(context, row));
  return blocks.length > 0
    ? blocks
    : [createTextBlock(context, 'None recorded', { color: COLORS.textMuted })];
}

function createHeadingBlock(
  context: LayoutContext,
  title: string,
  color: string,
): Block {
  return createTextBlock(context, title, {
    fontSize: context.fontSize * HEADING_SCALE,
    color,
    isBold: true,
  });
}

export function createRuleBlock({ document, width }: LayoutContext): Block {
  return {
    height: 0,
    drawAt: (left, top) => drawRule(document, { left, top, width }),
  };
}

export function createTitledBlock(
  context: LayoutContext,
  title: string,
  children: Block[],
): Block {
  return stackBlocks(
    [
      createHeadingBlock(context, title, COLORS.primary),
      createRuleBlock(context),
      ...children,
    ],
    context.fontSize * ROW_GAP_SCALE,
  );
}

export function createColumnsBlock(
  context: LayoutContext,
  first: SummarySection,
  second: SummarySection,
): Block {
  const column = { ...context, width: (context.width - COLUMN_GAP) / 2 };
  return joinColumns(
    createTitledBlock(column, first.title, createRowBlocks(column, first.rows)),
    createTitledBlock(
      column,
      second.title,
      createRowBlocks(column, second.rows),
    ),
    column.width + COLUMN_GAP,
  );
}

export function createPanelBlock(
  context: LayoutContext,
  { title, tone, rows }: RedFlagSection,
): Block {
  const { document, fontSize, width } = context;
  const { accent, tint } = TONE_COLORS[tone];
  const padding = fontSize * PANEL_PADDING_SCALE;
  const innerContext = { ...context, width: width - 2 * padding };
  const content = stackBlocks(
    [
      createHeadingBlock(innerContext, title, accent),
      ...createRowBlocks(innerContext, rows),
    ],
    fontSize * ROW_GAP_SCALE,
  );
  // A line of text starts with its own leading, so the top needs less padding.
  const topPadding = padding * 0.6;
  const height = topPadding + content.height + padding;
  return {
    height,
    drawAt(left, top) {
      // The outline marks a warning on a black-and-white printout too.
      document
        .roundedRect(left, top, width, height, PANEL_RADIUS)
        .lineWidth(0.75)
        .fillAndStroke(tint, tone === 'neutral' ? tint : accent);
      content.drawAt(left + padding, top + topPadding);
    },
  };
}
