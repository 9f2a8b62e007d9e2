import { weekOf } from '@standup/domain/calendar-date';
import { LIMITS } from '@standup/domain/limits';
import { getTimesheet } from '../../timesheets/service.ts';
import {
  type Answer,
  type AnswerRequest,
  checkPeriod,
  createTimesheetLink,
  getElapsedPart,
} from './request.ts';
import { formatCount, formatList, formatPeriod } from './wording.ts';

export async function answerMyHours(request: AnswerRequest): Promise<Answer> {
  const { scope, today } = request;
  const period = getElapsedPart(request.period ?? weekOf(today), today);
  const periodAnswer = checkPeriod(period, today, LIMITS.timesheetDays);
  if (periodAnswer) return periodAnswer;

  const { totals } = await getTimesheet(scope, period);
  const dayCounts = {
    Present: totals.present,
    'Posted late': totals.late,
    Absent: totals.absent,
    Leave: totals.leave,
    Holiday: totals.holiday,
    'Not posted yet': totals.pending,
  };
  const items = Object.entries(dayCounts)
    .filter(([, dayCount]) => dayCount > 0)
    .map(([label, dayCount]) => `${label}: ${formatCount(dayCount, 'day')}`);
  const heading = `Your timesheet has ${formatCount(totals.hours, 'hour')} ${formatPeriod(period, today)}`;
  return { lines: formatList(heading, items), link: createTimesheetLink(period) };
}
