import { daysInWeek } from 'date-fns/constants';
import { getLocalDate, isDateInRange } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import { getAccount } from '../account/account.service.ts';
import {
  findCheckInRange,
  listCheckIns,
} from '../checkIns/checkIn.repository.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import { listLatestExchanges } from '../coach/chat.repository.ts';
import { findCurrentIntake } from '../intake/intake.repository.ts';
import { isUrgentNotice } from '../intake/redFlags.ts';
import { listPlanOutcomes } from '../plan/plan.repository.ts';
import { listActiveSupplementEntries } from '../supplements/supplementEntry.repository.ts';
import { getRecentRange } from '../sync/readRange.ts';
import { renderSummary } from './pdf/renderSummary.ts';
import { SUMMARY_WEEK_COUNT, type DatedText } from './summaryTypes.ts';

const SUMMARY_DAY_COUNT = SUMMARY_WEEK_COUNT * daysInWeek;
const MAX_EXCHANGE_COUNT = 1000;

/** The range ends at the latest check-in, so a user who stopped tracking still gets a chart. */
async function listLatestCheckIns(context: UserContext): Promise<CheckIn[]> {
  const range = await findCheckInRange(context);
  return range === null
    ? []
    : listCheckIns(context, getRecentRange(range.endDate, SUMMARY_DAY_COUNT));
}

async function listFlaggedMessages(context: UserContext): Promise<DatedText[]> {
  const range = getRecentRange(context.today, SUMMARY_DAY_COUNT);
  const exchanges = await listLatestExchanges(context, MAX_EXCHANGE_COUNT);
  return exchanges
    .filter(({ content: { notice } }) =>
      isUrgentNotice(notice?.doctorNotice ?? null),
    )
    .map(({ content, createdAt }) => ({
      date: getLocalDate(createdAt, context.timezone),
      text: content.text,
    }))
    .filter(({ date }) => isDateInRange(date, range));
}

export async function createDoctorSummary(
  context: UserContext,
): Promise<Buffer> {
  const intake = await findCurrentIntake(context);
  return renderSummary({
    today: context.today,
    intake: intake && {
      date: getLocalDate(intake.completedAt, context.timezone),
      answers: intake.answers,
    },
    checkIns: await listLatestCheckIns(context),
    flaggedMessages: await listFlaggedMessages(context),
    supplements: await listActiveSupplementEntries(context),
    planOutcomes: await listPlanOutcomes(context),
    email: (await getAccount(context)).email,
  });
}
