import pluralize from 'pluralize';
import type { CheckIn } from '../../checkIns/checkIn.schemas.ts';
import { countStoolGroups } from '../checkInStatistics.ts';
import {
  CAPTION_STYLE,
  drawText,
  type Bounds,
  type PdfDocument,
} from './text.ts';
import { COLORS } from './theme.ts';

const TITLE_HEIGHT = 20;
const MAX_ROW_HEIGHT = 40;
const BAR_OFFSET = 13;
const BAR_HEIGHT = 5;
const LABEL_FONT_SIZE = 8;

export function drawStoolChart(
  document: PdfDocument,
  { left, top, width, height }: Bounds,
  checkIns: CheckIn[],
): void {
  const groups = countStoolGroups(checkIns);
  const totalDayCount = groups.reduce((sum, { dayCount }) => sum + dayCount, 0);
  drawText(
    document,
    'Stool',
    { left, top: top + 2, width },
    { fontSize: 9, isBold: true },
  );
  drawText(
    document,
    totalDayCount === 0
      ? 'Not recorded'
      : `${pluralize('day', totalDayCount, true)} recorded`,
    { left, top: top + 4, width },
    { ...CAPTION_STYLE, align: 'right' },
  );
  if (totalDayCount === 0) {
    return;
  }

  const rowHeight = Math.min(
    (height - TITLE_HEIGHT) / groups.length,
    MAX_ROW_HEIGHT,
  );
  groups.forEach(({ label, dayCount }, index) => {
    const row = { left, top: top + TITLE_HEIGHT + index * rowHeight, width };
    const barTop = row.top + BAR_OFFSET;
    drawText(document, label, row, { fontSize: LABEL_FONT_SIZE });
    drawText(document, String(dayCount), row, {
      fontSize: LABEL_FONT_SIZE,
      isBold: true,
      align: 'right',
    });
    document.rect(left, barTop, width, BAR_HEIGHT).fill(COLORS.border);
    if (dayCount > 0) {
      document
        .rect(left, barTop, (width * dayCount) / totalDayCount, BAR_HEIGHT)
        .fill(COLORS.stool);
    }
  });
}
