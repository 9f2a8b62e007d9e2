import {
  addDays,
  type DateRange,
  datesIn,
  daysBetween,
  weekOf,
} from '@standup/domain/calendar-date';
import { dutyOn } from '@standup/domain/schedule';
import { getSingleDay } from '../matcher/date-resolvers.ts';
import { splitIntoWords } from '../matcher/words.ts';
import {
  type Answer,
  type AnswerRequest,
  checkPeriod,
  createTimesheetLink,
  loadUserSchedule,
} from './request.ts';
import { formatAmount, formatDay, formatList, formatPeriod } from './wording.ts';

const MAX_DAYS = 366;

/** The actor's holidays, by default in the next year. A holiday on a working Saturday is not one. */
async function listHolidays({ scope, today }: AnswerRequest, period: DateRange | null) {
  const range = period ?? { from: today, to: addDays(today, MAX_DAYS - 1) };
  const schedule = await loadUserSchedule(scope, scope.actor.id, range);
  return datesIn(range).flatMap((date) => {
    const { holidayName } = dutyOn(schedule, date);
    return holidayName ? [{ date, name: holidayName }] : [];
  });
}

/** The next holiday with the name that the question gives, or without a name the next of all. */
export async function findNextHoliday(request: AnswerRequest) {
  const holidays = await listHolidays(request, null);
  return holidays.find(({ name }) => {
    const nameWords = splitIntoWords(name);
    return request.holidayNameWords.every((word) => nameWords.includes(word));
  });
}

export function describeMissingHoliday({ holidayNameWords, today }: AnswerRequest): Answer {
  const subject = holidayNameWords.length > 0 ? 'no holiday by that name' : 'no holidays';
  return { lines: [`Your calendar has ${subject} in the year from ${formatDay(today, today)}.`] };
}

async function describeNextHoliday(request: AnswerRequest): Promise<Answer> {
  const { today, holidayNameWords } = request;
  const holiday = await findNextHoliday(request);
  if (!holiday) return describeMissingHoliday(request);

  const subject =
    holidayNameWords.length > 0 ? `${holiday.name} is` : `Your next holiday is ${holiday.name}`;
  const daysAhead = daysBetween(today, holiday.date);
  const countdown = daysAhead > 1 ? `, in ${daysAhead} days` : '';
  return {
    lines: [`${subject} ${formatPeriod(getSingleDay(holiday.date), today)}${countdown}.`],
    link: createTimesheetLink(weekOf(holiday.date)),
  };
}

export async function answerNextHoliday(request: AnswerRequest): Promise<Answer> {
  const { has, period, today } = request;
  const asksForOne = has('festival', 'when') || !has('holidayList');
  if (!period && asksForOne) return describeNextHoliday(request);
  const periodAnswer = period && checkPeriod(period, today, MAX_DAYS);
  if (periodAnswer) return periodAnswer;

  const isOngoing = period && period.from < today && today <= period.to;
  const range = isOngoing && has('pending', 'next') ? { ...period, from: today } : period;
  const holidays = await listHolidays(request, range);
  if (period && period.from === period.to) {
    const verdict = holidays[0] ? `a holiday: ${holidays[0].name}` : 'not a holiday for you';
    return {
      lines: [`${formatDay(period.from, today)} is ${verdict}.`],
      link: createTimesheetLink(weekOf(period.from)),
    };
  }

  const amount = formatAmount(holidays.length, 'holiday');
  const rangeText = range
    ? formatPeriod(range, today)
    : `in the year from ${formatDay(today, today)}`;
  const items = holidays.map(({ date, name }) => `${formatDay(date, today, 'short')}: ${name}`);
  return { lines: formatList(`You have ${amount} ${rangeText}`, items) };
}
