import { daysInWeek } from 'date-fns/constants';
import { MAX_SCORE, type Metric } from '../constants/metrics';
import type { PeriodSummary } from '../types/api.generated';
import { listDates, listWeekStartDates, type DateRange } from './dateRanges';
import {
  addDaysToDate,
  countDaysBetween,
  formatDate,
  type IsoDate,
} from './dates';
import { clampNumber } from './numbers';

const SCORE_AXIS_WIDTH = 22;
const TOP_PADDING = 6;
const SCORE_LABEL_HEIGHT = 20;
const PLOT_HEIGHT = 104;
const TICK_LABEL_WIDTH = 48;
const BAR_WIDTH_RATIO = 0.66;
const MAX_CORNER_RADIUS = 6;
const MIN_BAR_HEIGHT = 4;

/** Maps dates and scores to points from the chart's top left corner. */
export class ChartScale {
  readonly left = SCORE_AXIS_WIDTH;
  readonly top: number;
  readonly bottom: number;
  readonly dayCount: number;
  readonly dayWidth: number;

  constructor(
    readonly range: DateRange,
    readonly right: number,
    headerHeight: number,
  ) {
    this.dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
    this.dayWidth = (right - this.left) / this.dayCount;
    this.top =
      headerHeight + (this.isSingleWeek ? SCORE_LABEL_HEIGHT : TOP_PADDING);
    this.bottom = this.top + PLOT_HEIGHT;
  }

  get isSingleWeek(): boolean {
    return this.dayCount <= daysInWeek;
  }

  /** Returns the center of the column of `date`, or of the nearest column when it is out of range. */
  getX(date: IsoDate): number {
    const index = this.clampIndex(countDaysBetween(this.range.startDate, date));
    return this.left + (index + 0.5) * this.dayWidth;
  }

  /** Returns the left edge of the column of `date`. */
  getStartX(date: IsoDate): number {
    return this.getX(date) - this.dayWidth / 2;
  }

  getY(score: number): number {
    return this.bottom - (PLOT_HEIGHT * score) / MAX_SCORE;
  }

  getNearestDate(offsetX: number): IsoDate {
    const index = Math.floor((offsetX - this.left) / this.dayWidth);
    return addDaysToDate(this.range.startDate, this.clampIndex(index));
  }

  private clampIndex(index: number): number {
    return clampNumber(index, 0, this.dayCount - 1);
  }
}

/** Returns the SVG attributes of a bar. A `score` of 0 keeps a visible height. */
export function getBarRect(
  scale: ChartScale,
  date: IsoDate,
  score: number,
): Record<'x' | 'y' | 'width' | 'height' | 'rx', number> {
  const width = scale.dayWidth * BAR_WIDTH_RATIO;
  const height = Math.max(scale.bottom - scale.getY(score), MIN_BAR_HEIGHT);
  return {
    x: scale.getX(date) - width / 2,
    y: scale.bottom - height,
    width,
    height,
    rx: Math.min(width / 2, height / 2, MAX_CORNER_RADIUS),
  };
}

interface AxisTick {
  date: IsoDate;
  label: string;
}

/** Labels every day of a single week, or else as many Mondays as fit. */
export function listAxisTicks(scale: ChartScale): AxisTick[] {
  if (scale.isSingleWeek) {
    return listDates(scale.range).map(date => ({
      date,
      label: formatDate(date, 'shortWeekday'),
    }));
  }
  const weekStep = Math.ceil(TICK_LABEL_WIDTH / (daysInWeek * scale.dayWidth));
  return listWeekStartDates(scale.range)
    .filter(
      (date, index) =>
        index % weekStep === 0 &&
        scale.getX(date) + TICK_LABEL_WIDTH / 2 <= scale.right,
    )
    .map(date => ({ date, label: formatDate(date, 'short') }));
}

/** The part of one week that is inside the chart, at the height of its mean. */
interface MeanSpan {
  startX: number;
  centerX: number;
  endX: number;
  meanY: number;
  /** False after a week with no check-in, where the line breaks. */
  isConnected: boolean;
}

/** `weeks` are ordered oldest first. No span starts before `firstDate`. */
export function listMeanSpans(
  weeks: PeriodSummary[],
  metric: Metric,
  scale: ChartScale,
  firstDate = scale.range.startDate,
): MeanSpan[] {
  return weeks
    .filter(({ endDate }) => endDate >= scale.range.startDate)
    .flatMap(({ startDate, endDate, metrics }, index) => {
      const { mean, previousMean } = metrics[metric];
      if (mean === null) {
        return [];
      }
      const startX = scale.getX(startDate < firstDate ? firstDate : startDate);
      const endX = scale.getX(endDate);
      return {
        startX,
        endX,
        centerX: (startX + endX) / 2,
        meanY: scale.getY(mean),
        isConnected: index > 0 && previousMean !== null,
      };
    });
}

export function buildMeanPath(spans: MeanSpan[]): string {
  return spans
    .map(span => `${span.isConnected ? 'L' : 'M'}${span.centerX} ${span.meanY}`)
    .join('');
}
