import { addDays, type CalendarDate, type DateRange, datesIn } from '@standup/domain/calendar-date';
import { maySeeAttendance } from '@standup/domain/permissions';
import { LOOKAHEAD_DAYS, nextWorkingDay } from '@standup/domain/schedule';
import { workDayOn } from '@standup/domain/work-day';
import type { ActorScope } from '../../../http/context.ts';
import { loadSchedules } from '../../schedules/service.ts';
import { getSingleDay } from '../matcher/date-resolvers.ts';
import { describeMissingUpdates } from './posting.ts';
import {
  type Answer,
  type AnswerRequest,
  canOverseeTeam,
  checkPeriod,
  loadUserSchedule,
} from './request.ts';
import {
  formatDay,
  formatList,
  formatNames,
  formatOffReason,
  formatPeopleCount,
  formatPeriod,
  formatWithDetails,
  NAME_NOT_FOUND,
} from './wording.ts';

const MAX_DAYS = 31;

type UserSchedule = Awaited<ReturnType<typeof loadUserSchedule>>;

/** Consecutive dates off with the same `detail`, such as "morning, sick leave". */
interface TimeOff extends DateRange {
  isFullDay: boolean;
  detail: string;
}

/** A teammate learns that the user is off. The reason needs the permission for attendance. */
function findTimeOff(
  { actor }: ActorScope,
  schedule: UserSchedule,
  date: CalendarDate,
): TimeOff | null {
  const day = workDayOn(schedule, date);
  const halfDay = day.leave?.part === 'full' ? undefined : day.leave?.part;
  const isOff = day.shift === null || halfDay !== undefined;
  if (!isOff || day.plan.kind === 'outside_employment') return null;

  const { userId, orgId } = schedule;
  const { teamId } = schedule.recorded[date] ?? schedule;
  const canSeeReason = maySeeAttendance(actor, { userId, orgId, teamId });
  const detail = [halfDay, canSeeReason && formatOffReason(day)].filter(Boolean).join(', ');
  return { ...getSingleDay(date), isFullDay: !halfDay, detail };
}

/** For more than a weekend, weekly days off are left out, or they would list everyone. */
function listTimeOff(scope: ActorScope, schedule: UserSchedule, period: DateRange): TimeOff[] {
  const dates = datesIn(period);
  const spans: TimeOff[] = [];
  for (const date of dates) {
    if (dates.length > 2 && workDayOn(schedule, date).plan.kind === 'off') continue;
    const timeOff = findTimeOff(scope, schedule, date);
    if (!timeOff) continue;
    const previous = spans.at(-1);
    if (previous?.to === addDays(date, -1) && previous.detail === timeOff.detail)
      previous.to = date;
    else spans.push(timeOff);
  }
  return spans;
}

function formatSpan({ from, to, detail }: TimeOff, today: CalendarDate): string {
  const days = [...new Set([from, to])].map((date) => formatDay(date, today, 'short'));
  return formatWithDetails(days.join(' to '), [detail]);
}

async function describePerson({ scope, today }: AnswerRequest, userId: string, period: DateRange) {
  const schedule = await loadUserSchedule(scope, userId, {
    ...period,
    to: addDays(period.to, LOOKAHEAD_DAYS),
  });
  const { name } = schedule;
  const periodText = formatPeriod(period, today);
  const verb = period.to < today ? 'was' : 'is';
  const spans = listTimeOff(scope, schedule, period);
  if (!spans[0]) {
    const isWorkingDay = period.from === period.to && workDayOn(schedule, period.from).shift;
    return [`${name} ${isWorkingDay ? `${verb} due to work` : 'has no time off'} ${periodText}.`];
  }
  if (period.from !== period.to) {
    return formatList(
      `Time off for ${name} ${periodText}`,
      spans.map((span) => formatSpan(span, today)),
    );
  }

  const lines = [`${formatWithDetails(`${name} ${verb} off ${periodText}`, [spans[0].detail])}.`];
  const returnDate =
    spans[0].isFullDay && period.to >= today && nextWorkingDay(schedule, period.to);
  if (returnDate) lines.push(`Their next working day is ${formatDay(returnDate, today)}.`);
  return lines;
}

async function describeTeams({ scope, has, today, teams }: AnswerRequest, period: DateRange) {
  const userIds = teams.flatMap(({ members }) => members.map(({ id }) => id));
  const members = (await loadSchedules(scope, userIds, period))
    .filter(
      ({ startDate, lastDay }) => startDate <= period.to && (lastDay ?? period.from) >= period.from,
    )
    .map((schedule) => ({ name: schedule.name, spans: listTimeOff(scope, schedule, period) }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));

  function formatMemberList(state: string, items: string[]) {
    const [singularVerb, pluralVerb] = period.to < today ? ['was', 'were'] : ['is', 'are'];
    const verb = items.length > 1 ? pluralVerb : singularVerb;
    const subject = `${formatPeopleCount(items.length)} in ${formatNames(teams)}`;
    return formatList(`${subject} ${verb} ${state} ${formatPeriod(period, today)}`, items);
  }

  const isSingleDay = period.from === period.to;
  const asksWhoWorks = !has('leave', 'off', 'absent', 'sick', 'holiday', 'negation', 'yesNo');
  if (isSingleDay && asksWhoWorks) {
    const workingMembers = members.filter(({ spans }) => !spans[0]?.isFullDay);
    return formatMemberList(
      'due to work',
      workingMembers.map(({ name }) => name),
    );
  }

  const items = members
    .filter(({ spans }) => spans.length > 0)
    .map(({ name, spans }) =>
      isSingleDay
        ? formatWithDetails(
            name,
            spans.map(({ detail }) => detail),
          )
        : `${name}: ${spans.map((span) => formatSpan(span, today)).join(', ')}`,
    );
  return formatMemberList('off', items);
}

export async function answerWhoIsOff(request: AnswerRequest): Promise<Answer> {
  const { has, today, teams, namedPeople } = request;
  const period = request.period ?? {
    from: today,
    to: addDays(today, has('next') ? MAX_DAYS - 1 : 0),
  };
  const periodAnswer = checkPeriod(period, today, MAX_DAYS);
  if (periodAnswer) return periodAnswer;
  if (!teams[0]) return { lines: ['You are not in a team yet.'] };

  const teamId = namedPeople[0]?.teamId ?? teams[0].id;
  const canOversee = canOverseeTeam(request, teamId);
  const link: Answer['link'] = canOversee ? { screen: 'Leave', params: { of: teamId } } : undefined;
  if (has('person') && namedPeople.length === 0) return { lines: [NAME_NOT_FOUND] };

  const lines = has('person') ? [] : await describeTeams(request, period);
  for (const { id } of namedPeople) lines.push(...(await describePerson(request, id, period)));
  // On a timesheet, "absent" is a closed working day without a post, which is not time off.
  if (has('absent') && period.from < today && canOversee)
    lines.push(...(await describeMissingUpdates(request)).lines);
  return { lines, link };
}
