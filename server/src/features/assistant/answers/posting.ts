import type { Board, BoardRow } from '@standup/contract/board';
import type { TimesheetDay } from '@standup/contract/timesheets';
import type { BoardGroup } from '@standup/domain/board-group';
import { type DateRange, datesIn } from '@standup/domain/calendar-date';
import { LIMITS } from '@standup/domain/limits';
import { leads } from '@standup/domain/permissions';
import { getBoard } from '../../board/service.ts';
import { getTimesheet } from '../../timesheets/service.ts';
import { getSingleDay } from '../matcher/date-resolvers.ts';
import type { Team } from '../matcher/parse-question.ts';
import {
  type Answer,
  type AnswerRequest,
  canOverseeTeam,
  checkPeriod,
  createTimesheetLink,
  getElapsedPart,
} from './request.ts';
import {
  formatCount,
  formatDay,
  formatList,
  formatPeopleCount,
  formatPeriod,
  formatWithDetails,
  NAME_NOT_FOUND,
} from './wording.ts';

// A board is one statement per team and day.
const MAX_TEAM_DAYS = 7;

const WORKING_DAY_STATUSES: TimesheetDay['status'][] = ['present', 'absent', 'pending'];

interface Selection {
  groups: BoardGroup[];
  /** Completes "2 people in Core …". */
  formatPredicate(count: number, isPast: boolean): string;
}

const SELECTIONS = {
  notPosted: {
    groups: ['notPosted'],
    formatPredicate(count, isPast) {
      if (count === 0) return `${isPast ? 'was' : 'is'} missing an update`;
      return isPast ? 'did not post' : `${count === 1 ? 'has' : 'have'} not posted`;
    },
  },
  posted: { groups: ['onTime', 'late'], formatPredicate: () => 'posted' },
  late: { groups: ['late'], formatPredicate: () => 'posted late' },
  onTime: { groups: ['onTime'], formatPredicate: () => 'posted on time' },
} satisfies Record<string, Selection>;

/** Completes a sentence whose subject is "You" if `isOwn`, and otherwise a name. */
function formatPosting({ status, timing, postedTime }: TimesheetDay, isOwn: boolean): string {
  if (timing) return `posted ${timing === 'on_time' ? 'on time' : 'late'} at ${postedTime}`;
  if (postedTime) return `posted at ${postedTime}`;
  if (status === 'pending') return isOwn ? 'have not posted yet' : 'has not posted yet';
  return status === 'absent' || status === 'present' ? 'did not post' : 'did not need to post';
}

async function describeUser({ scope, today }: AnswerRequest, userId: string, period: DateRange) {
  const { person, days } = await getTimesheet(scope, { ...period, userId });
  const isOwn = userId === scope.actor.id;
  const subject = isOwn ? 'You' : person.name;
  const periodText = formatPeriod(period, today);
  if (period.from === period.to) {
    return days.map((day) => `${subject} ${formatPosting(day, isOwn)} ${periodText}.`);
  }

  const workingDays = days.filter(({ status }) => WORKING_DAY_STATUSES.includes(status));
  const exceptions = workingDays
    .filter(({ timing }) => timing !== 'on_time')
    .map((day) => `${formatDay(day.date, today, 'short')}: ${formatPosting(day, isOwn)}`);
  const onTimeCount = workingDays.length - exceptions.length;
  const share = `${onTimeCount} of ${formatCount(workingDays.length, 'working day')}`;
  return formatList(`${subject} posted on time on ${share} ${periodText}`, exceptions);
}

function formatRow(row: BoardRow, dayText: string | false): string {
  const deadline = row.status === 'pending' && `deadline ${row.deadlineTime}`;
  return formatWithDetails(row.name, [dayText, row.postedTime ?? deadline]);
}

async function describeTeam(
  { scope, today }: AnswerRequest,
  team: Team,
  period: DateRange,
  selection: Selection,
) {
  const boards: Board[] = [];
  for (const date of datesIn(period)) {
    // Without a date the board uses each member's own current work date, as the screen does.
    boards.push(await getBoard(scope, team.id, period.from === today ? undefined : date));
  }
  const rows = boards.flatMap((board) => selection.groups.flatMap((group) => board[group]));
  const count = new Set(rows.map(({ userId }) => userId)).size;

  const predicate = selection.formatPredicate(count, period.from < today);
  const heading = `${formatPeopleCount(count)} in ${team.name} ${predicate} ${formatPeriod(period, today)}`;
  const items = rows.map((row) => {
    const needsDay = period.from !== period.to || row.workDate !== period.from;
    return formatRow(row, needsDay && formatDay(row.workDate, today, 'short'));
  });
  return formatList(heading, items);
}

async function answerPosting(request: AnswerRequest, selection: Selection): Promise<Answer> {
  const { scope, has, today, namedPeople } = request;
  const { actor } = scope;
  const period = getElapsedPart(request.period ?? getSingleDay(today), today);
  const teams = request.teams.filter(({ id }) => canOverseeTeam(request, id));
  const isAboutSelf = has('self') && !has('who', 'team', 'person');
  const isLimitedToSelf = isAboutSelf || teams.length === 0;
  const maxDays = isLimitedToSelf || has('person') ? LIMITS.timesheetDays : MAX_TEAM_DAYS;
  const periodAnswer = checkPeriod(period, today, maxDays);
  if (periodAnswer) return periodAnswer;

  if (isLimitedToSelf) {
    const lines = await describeUser(request, actor.id, period);
    if (!isAboutSelf)
      lines.push(
        actor.role === 'admin'
          ? 'Name a team to get its list.'
          : "The team's list is only for your lead.",
      );
    return { lines, link: createTimesheetLink(period) };
  }

  const lines: string[] = [];
  if (has('person')) {
    const people = namedPeople.filter(({ teamId }) => teams.some(({ id }) => id === teamId));
    for (const { id } of people) lines.push(...(await describeUser(request, id, period)));
    if (lines.length === 0) return { lines: [NAME_NOT_FOUND] };
  } else {
    for (const team of teams) lines.push(...(await describeTeam(request, team, period, selection)));
  }
  const ledTeam = teams.find(({ id }) => leads(actor, id));
  const date = period.to === today ? undefined : period.to;
  return { lines, link: ledTeam && { screen: 'Board', params: { team: ledTeam.id, date } } };
}

export function describeMissingUpdates(request: AnswerRequest): Promise<Answer> {
  return answerPosting(request, SELECTIONS.notPosted);
}

export function answerNotPosted(request: AnswerRequest): Promise<Answer> {
  const { has } = request;
  const asksWhoPosted =
    has('who', 'count') &&
    !has('negation', 'pending', 'missed', 'nonPoster', 'overdue', 'must', 'yesNo', 'everyone');
  return answerPosting(request, asksWhoPosted ? SELECTIONS.posted : SELECTIONS.notPosted);
}

export function answerPostedLate(request: AnswerRequest): Promise<Answer> {
  const { has } = request;
  const asksWhoWasOnTime = has('onTime') && !has('negation', 'missed', 'late', 'yesNo', 'everyone');
  return answerPosting(request, asksWhoWasOnTime ? SELECTIONS.onTime : SELECTIONS.late);
}
