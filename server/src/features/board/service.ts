import type { Board, BoardRow } from '@standup/contract/board';
import { boardGroupOf } from '@standup/domain/board-group';
import { addDays, type CalendarDate } from '@standup/domain/calendar-date';
import { standingOf } from '@standup/domain/day-record';
import { linesOf } from '@standup/domain/lines';
import { leads, mayOverseeTeam, mayReadUpdate, type Viewer } from '@standup/domain/permissions';
import { workDayAt, workDayOn } from '@standup/domain/work-day';
import { localDateAt } from '@standup/domain/zone';
import { reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { presentDuty } from '../schedules/present.ts';
import { datesAround, scheduleOf } from '../schedules/service.ts';
import { presentPosting, readStateOf } from '../updates/present.ts';
import { findBoard } from './store.ts';

/** Without a date, each person stands on their own current work date. */
export async function getBoard(
  { db, actor, now }: Scope & { actor: Viewer },
  teamId: string,
  date?: CalendarDate,
): Promise<Board> {
  const [found] = await findBoard(db, {
    teamId,
    ...(date ? { from: date, to: addDays(date, 1) } : datesAround(now)),
  });
  const team = reachable(found, (candidate) => mayOverseeTeam(actor, candidate));
  const updates = new Map(team.updates.map((update) => [update.userId + update.workDate, update]));
  const today = localDateAt(
    team.people.find(({ userId }) => userId === actor.id)?.zone ?? team.zone,
    now,
  );

  const board: Board = {
    team: { id: team.id, name: team.name },
    date: date ?? today,
    today,
    lead: null,
    onTime: [],
    late: [],
    notPosted: [],
    off: [],
    openBlockers: leads(actor, teamId) ? team.openBlockers : null,
  };
  for (const person of team.people.map(scheduleOf)) {
    const day = date ? workDayOn(person, date) : workDayAt(person, now);
    const standing = standingOf(person, day, now);
    const update = updates.get(person.userId + day.date);
    const notYetHere = day.date < person.createdOn && standing.status !== 'pending';
    if (
      standing.teamId !== teamId ||
      (!update && (standing.kind === 'outside_employment' || notYetHere))
    )
      continue;

    const row: BoardRow = {
      userId: person.userId,
      name: person.name,
      workDate: day.date,
      status: standing.status,
      ...presentDuty(day),
      ...presentPosting(standing, day),
      update:
        update && mayReadUpdate(actor, { ...update, teamId })
          ? {
              id: update.id,
              firstLine: linesOf(update.opening)[0] ?? '',
              openBlockers: update.openBlockers,
              readState: readStateOf(update),
            }
          : null,
    };
    if (person.userId === team.leadId) board.lead = row;
    else board[boardGroupOf(standing)].push(row);
  }
  return board;
}
