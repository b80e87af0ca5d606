import pluralize from 'pluralize';
import { countRangeDays, type DateRange } from '../../../common/dates.ts';
import {
  canCompareMeans,
  COMPARED_CHECK_IN_COUNT,
} from '../checkInStatistics.ts';
import { formatLongDate } from '../summaryFormat.ts';
import type { CheckIn } from '../../checkIns/checkIn.schemas.ts';
import {
  createTextBlock,
  createTitledBlock,
  type Block,
  type LayoutContext,
} from './blocks.ts';
import { drawStoolChart } from './stoolChart.ts';
import { drawSymptomChart } from './symptomChart.ts';
import { CAPTION_STYLE } from './text.ts';
import { COLORS, COLUMN_GAP } from './theme.ts';

const TITLE = 'Daily check-ins';
const STOOL_CHART_WIDTH = 112;

function buildCaption(checkIns: CheckIn[], range: DateRange): string {
  const dayCount = countRangeDays(range);
  const means = canCompareMeans(checkIns)
    ? `Averages are first ${COMPARED_CHECK_IN_COUNT} → last ${COMPARED_CHECK_IN_COUNT} check-ins.`
    : 'Figures are averages.';
  return `${checkIns.length} of ${pluralize('day', dayCount, true)} up to ${formatLongDate(range.endDate)}. Gaps are missed days. ${means} Higher is worse, except for energy.`;
}

export function createCheckInBlock(
  context: LayoutContext,
  checkIns: CheckIn[],
  height: number,
): Block {
  const startDate = checkIns.at(0)?.date;
  const endDate = checkIns.at(-1)?.date;
  if (startDate === undefined || endDate === undefined) {
    return createTitledBlock(context, TITLE, [
      createTextBlock(
        context,
        'None recorded. Daily symptom scores and stool types are charted here after the first check-in.',
        { color: COLORS.textMuted },
      ),
    ]);
  }

  const { document } = context;
  const range = { startDate, endDate };
  const width = context.width - STOOL_CHART_WIDTH - COLUMN_GAP;
  const charts: Block = {
    height,
    drawAt(left, top) {
      drawSymptomChart(document, { left, top, width, height }, checkIns, range);
      drawStoolChart(
        document,
        {
          left: left + width + COLUMN_GAP,
          top,
          width: STOOL_CHART_WIDTH,
          height,
        },
        checkIns,
      );
    },
  };
  return createTitledBlock(context, TITLE, [
    createTextBlock(context, buildCaption(checkIns, range), CAPTION_STYLE),
    charts,
  ]);
}
