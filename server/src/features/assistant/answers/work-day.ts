import {
  addDays,
  type DateRange,
  datesIn,
  SATURDAY,
  weekdayOf,
  weekOf,
} from '@standup/domain/calendar-date';
import type { Shift } from '@standup/domain/shift';
import { type WorkDay, workDayOn } from '@standup/domain/work-day';
import { presentDuty } from '../../schedules/present.ts';
import { workDayOf } from '../../schedules/service.ts';
import { getSingleDay } from '../matcher/date-resolvers.ts';
import { describeMissingHoliday, findNextHoliday } from './holidays.ts';
import {
  type Answer,
  type AnswerRequest,
  checkPeriod,
  createTimesheetLink,
  loadUserSchedule,
} from './request.ts';
import {
  formatAmount,
  formatDay,
  formatList,
  formatOffReason,
  formatPeriod,
  formatWithDetails,
} from './wording.ts';

const MAX_DAYS = 92;

interface DayFilter {
  singular: string;
  plural: string;
  matches(day: WorkDay): boolean;
}

const DAY_FILTERS = {
  saturday: {
    singular: 'working Saturday',
    plural: 'working Saturdays',
    matches: ({ date, shift }) => shift !== null && weekdayOf(date) === SATURDAY,
  },
  leave: {
    singular: 'day of leave',
    plural: 'days of leave',
    matches: ({ leave }) => leave !== null,
  },
  off: { singular: 'day off', plural: 'days off', matches: ({ shift }) => shift === null },
  work: { singular: 'working day', plural: 'working days', matches: ({ shift }) => shift !== null },
} satisfies Record<string, DayFilter>;

function getDayFilter({ has }: AnswerRequest): DayFilter {
  if (has('saturdays')) return DAY_FILTERS.saturday;
  if (has('leave')) return DAY_FILTERS.leave;
  return has('off') ? DAY_FILTERS.off : DAY_FILTERS.work;
}

async function listWorkDays({ scope }: AnswerRequest, range: DateRange): Promise<WorkDay[]> {
  const schedule = await loadUserSchedule(scope, scope.actor.id, range);
  return datesIn(range).map((date) => workDayOn(schedule, date));
}

function formatShift({ start, end }: Shift): string {
  return `${start}–${end}`;
}

/** Such as "13:00–17:00 (morning off)" or "off (Good Friday)". */
function formatDuty(day: WorkDay): string {
  if (!day.shift) return formatWithDetails('off', [formatOffReason(day)]);
  return formatWithDetails(formatShift(day.shift), [day.leave && `${day.leave.part} off`]);
}

/** "Yes, you" or "No, you" for a closed question, which may ask about working or being off. */
function formatSubject({ has }: AnswerRequest, day: WorkDay): string {
  const asksIfOff = has('off', 'leave', 'holiday');
  if (
    has('when', 'what', 'count', 'negation') ||
    asksIfOff === has('work', 'shift', 'office', 'available')
  )
    return 'You';
  const isOff = has('leave') ? day.leave !== null : day.shift === null;
  return asksIfOff === isOff ? 'Yes, you' : 'No, you';
}

function describeDay(request: AnswerRequest, day: WorkDay): string {
  const subject = formatSubject(request, day);
  const dayText = formatPeriod(getSingleDay(day.date), request.today);
  const isPast = day.date < request.today;
  if (!day.shift) {
    const sentence = `${subject} ${isPast ? 'were' : 'are'} off ${dayText}`;
    return `${formatWithDetails(sentence, [formatOffReason(day)])}.`;
  }

  const sentences = [
    `${subject} ${isPast ? 'had a shift' : 'work'} ${dayText}, ${formatDuty(day)}.`,
  ];
  if (day.plan.kind === 'working_saturday') sentences.push('That is a working Saturday.');
  if (!isPast) sentences.push(`The deadline for your update is ${presentDuty(day).deadlineTime}.`);
  return sentences.join(' ');
}

/** After midnight on a night shift, "today" can also mean the shift that began yesterday. */
async function describeOvernightShift({ scope, today }: AnswerRequest): Promise<string[]> {
  const { date, shift } = await workDayOf(scope, scope.actor.id);
  if (date >= today || !shift) return [];
  return [`Your shift from ${formatDay(date, today)} runs until ${shift.end} today.`];
}

async function describeNextDay(request: AnswerRequest): Promise<Answer> {
  const { today } = request;
  const filter = getDayFilter(request);
  const range = { from: addDays(today, 1), to: addDays(today, MAX_DAYS) };
  const day = (await listWorkDays(request, range)).find(filter.matches);
  if (!day) return { lines: [`You have no ${filter.plural} ${formatPeriod(range, today)}.`] };

  const sentence = `Your next ${filter.singular} is ${formatPeriod(getSingleDay(day.date), today)}`;
  const detail = day.shift ? formatShift(day.shift) : formatOffReason(day);
  return {
    lines: [`${formatWithDetails(sentence, [detail])}.`],
    link: createTimesheetLink(weekOf(day.date)),
  };
}

async function describePeriod(request: AnswerRequest, period: DateRange): Promise<Answer> {
  const { today } = request;
  const periodAnswer = checkPeriod(period, today, MAX_DAYS);
  if (periodAnswer) return periodAnswer;

  const days = await listWorkDays(request, period);
  const link = createTimesheetLink(days.length === 1 ? weekOf(period.from) : period);
  if (days.length === 1) {
    const lines = days.map((day) => describeDay(request, day));
    if (period.from === today) lines.push(...(await describeOvernightShift(request)));
    return { lines, link };
  }

  const { singular, plural, matches } = getDayFilter(request);
  const items = days
    .filter(matches)
    .map((day) => `${formatDay(day.date, today, 'short')}: ${formatDuty(day)}`);
  const amount = formatAmount(items.length, singular, plural);
  return { lines: formatList(`You have ${amount} ${formatPeriod(period, today)}`, items), link };
}

/** Describes the first working day from today on. */
async function describeNextDeadline(request: AnswerRequest): Promise<Answer> {
  const { today } = request;
  const days = await listWorkDays(request, { from: today, to: addDays(today, MAX_DAYS) });
  return describePeriod(request, getSingleDay(days.find(DAY_FILTERS.work.matches)?.date ?? today));
}

export async function answerWorkDay(request: AnswerRequest): Promise<Answer> {
  const { has, period, today } = request;
  if (period) return describePeriod(request, period);
  if (has('festival', 'holiday', 'publicHoliday')) {
    const holiday = await findNextHoliday(request);
    return holiday
      ? describePeriod(request, getSingleDay(holiday.date))
      : describeMissingHoliday(request);
  }
  if (has('cutoff')) return describeNextDeadline(request);
  if (has('next', 'saturdays') || (has('when') && has('off', 'leave', 'available')))
    return describeNextDay(request);
  return describePeriod(request, { from: today, to: addDays(today, has('days') ? 6 : 0) });
}
