import {
  countDaysBetween,
  countRangeDays,
  listDates,
  type DateRange,
  type IsoDate,
} from '../../../common/dates.ts';
import { capitalizeText } from '../../../common/text.ts';
import { MAX_SCORE, METRICS, type Metric } from '../../../content/metrics.ts';
import type { CheckIn } from '../../checkIns/checkIn.schemas.ts';
import { formatMeans, splitAtGaps } from '../checkInStatistics.ts';
import { formatShortDate } from '../summaryFormat.ts';
import {
  CAPTION_STYLE,
  drawRule,
  drawText,
  type Bounds,
  type PdfDocument,
  type TextStyle,
} from './text.ts';
import { COLORS, METRIC_COLORS } from './theme.ts';

const LABEL_WIDTH = 68;
const SCALE_LABEL_WIDTH = 12;
const DATE_AXIS_HEIGHT = 12;
const DATE_LABEL_WIDTH = 40;
const PLOT_GAP = 7;
const PLOT_INSET = 6;
const POINT_RADIUS = 1.4;
const MAX_DATE_LABEL_COUNT = 7;
const SCALE_STYLE: TextStyle = {
  fontSize: 6,
  color: COLORS.textMuted,
  align: 'right',
};

interface Plot extends Bounds {
  range: DateRange;
}

function getDatePosition({ left, width, range }: Plot, date: IsoDate): number {
  const dayWidth = (width - 2 * PLOT_INSET) / countRangeDays(range);
  return (
    left +
    PLOT_INSET +
    (countDaysBetween(range.startDate, date) + 0.5) * dayWidth
  );
}

function drawScale(document: PdfDocument, plot: Plot): void {
  const { left, top, width, height } = plot;
  document.rect(left, top, width, height).fill(COLORS.background);
  for (const offset of [0, height / 2, height]) {
    drawRule(document, { left, top: top + offset, width });
  }
  const label = {
    left: left - SCALE_LABEL_WIDTH - 3,
    width: SCALE_LABEL_WIDTH,
  };
  drawText(
    document,
    String(MAX_SCORE),
    { ...label, top: top - 3 },
    SCALE_STYLE,
  );
  drawText(document, '0', { ...label, top: top + height - 7 }, SCALE_STYLE);
}

function drawSeries(
  document: PdfDocument,
  plot: Plot,
  checkIns: CheckIn[],
  metric: Metric,
): void {
  const color = METRIC_COLORS[metric];
  for (const segment of splitAtGaps(checkIns)) {
    const points = segment.map(checkIn => ({
      left: getDatePosition(plot, checkIn.date),
      top: plot.top + plot.height * (1 - checkIn[metric] / MAX_SCORE),
    }));
    const path = `M${points.map(({ left, top }) => `${left} ${top}`).join('L')}`;
    document.path(path).lineWidth(1.1).lineJoin('round').stroke(color);
    for (const { left, top } of points) {
      document.circle(left, top, POINT_RADIUS).fill(color);
    }
  }
}

function drawDateAxis(document: PdfDocument, axis: Plot): void {
  const dates = listDates(axis.range);
  const interval = Math.ceil(dates.length / MAX_DATE_LABEL_COUNT);
  for (const date of dates.filter((_, index) => index % interval === 0)) {
    const left = getDatePosition(axis, date) - DATE_LABEL_WIDTH / 2;
    drawText(
      document,
      formatShortDate(date, date),
      { left, top: axis.top, width: DATE_LABEL_WIDTH },
      { ...CAPTION_STYLE, align: 'center' },
    );
  }
}

/** Draws one plot for each metric, so that no reading depends on color. */
export function drawSymptomChart(
  document: PdfDocument,
  bounds: Bounds,
  checkIns: CheckIn[],
  range: DateRange,
): void {
  const rowHeight = (bounds.height - DATE_AXIS_HEIGHT) / METRICS.length;
  const plotArea = {
    range,
    left: bounds.left + LABEL_WIDTH,
    width: bounds.width - LABEL_WIDTH,
  };
  METRICS.forEach((metric, index) => {
    const plot = {
      ...plotArea,
      top: bounds.top + index * rowHeight + PLOT_GAP,
      height: rowHeight - PLOT_GAP,
    };
    const middle = plot.top + plot.height / 2;
    const label = { left: bounds.left, width: LABEL_WIDTH };
    drawText(
      document,
      capitalizeText(metric),
      { ...label, top: middle - 13 },
      { fontSize: 9, isBold: true },
    );
    drawText(
      document,
      formatMeans(checkIns, metric),
      { ...label, top: middle - 2 },
      { fontSize: 9 },
    );
    drawScale(document, plot);
    drawSeries(document, plot, checkIns, metric);
  });
  drawDateAxis(document, {
    ...plotArea,
    top: bounds.top + bounds.height - DATE_AXIS_HEIGHT + 1,
    height: DATE_AXIS_HEIGHT,
  });
}
