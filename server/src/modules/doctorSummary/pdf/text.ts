import { COLORS, FONTS } from './theme.ts';

export type PdfDocument = PDFKit.PDFDocument;

export interface TextStyle {
  fontSize: number;
  color?: string;
  isBold?: boolean;
  align?: 'left' | 'center' | 'right';
}

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const CAPTION_STYLE: TextStyle = {
  fontSize: 7.5,
  color: COLORS.textMuted,
};

/** Reduces Literata's own line height of 1.485 to about 1.3. */
const LINE_GAP_RATIO = -0.18;

function applyStyle(
  document: PdfDocument,
  { fontSize, color = COLORS.text, isBold }: TextStyle,
): PdfDocument {
  return document
    .font(isBold ? FONTS.semiBold : FONTS.regular)
    .fontSize(fontSize)
    .lineGap(fontSize * LINE_GAP_RATIO)
    .fillColor(color);
}

export function measureTextHeight(
  document: PdfDocument,
  text: string,
  width: number,
  style: TextStyle,
): number {
  return applyStyle(document, style).heightOfString(text, { width });
}

/** Wraps `text` at `width`. With `height`, text that does not fit ends in an ellipsis. */
export function drawText(
  document: PdfDocument,
  text: string,
  { left, top, width, height }: Omit<Bounds, 'height'> & { height?: number },
  style: TextStyle,
): void {
  applyStyle(document, style).text(text, left, top, {
    width,
    height,
    ellipsis: true,
    align: style.align,
  });
}

export function drawRule(
  document: PdfDocument,
  { left, top, width }: Omit<Bounds, 'height'>,
): void {
  document
    .moveTo(left, top)
    .lineTo(left + width, top)
    .lineWidth(0.75)
    .stroke(COLORS.border);
}
