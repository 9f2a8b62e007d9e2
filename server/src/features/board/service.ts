import type { Board, BoardRow } from '@standup/contract/board';
import { boardGroupOf } from '@standup/domain/board-group';
import { addDays, type CalendarDate } from '@standup/domain/calendar-date';
import { getDayRecord } from '@standup/domain/day-record';
import { getFirstLine } from '@standup/domain/lines';
import { leads, mayOverseeTeam, mayReadUpdate, type Viewer } from '@standup/domain/permissions';
import { applyLeave, findOpenWorkDay, workDayOn } from '@standup/domain/work-day';
import { localDateAt } from '@standup/domain/zone';
import { reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { presentDuty } from '../schedules/present.ts';
import { datesAround, scheduleOf } from '../schedules/service.ts';
import { presentPosting, readStateOf } from '../updates/present.ts';
import { findBoardForRange, findCurrentBoard } from './store.ts';

function getDayKey(userId: string, date: CalendarDate): string {
  return `${userId}/${date}`;
}

/** Without `date`, each member's row is for their own current work date. */
export async function getBoard(
  { db, actor, now }: Scope & { actor: Viewer },
  teamId: string,
  date?: CalendarDate,
): Promise<Board> {
  const viewerId = actor.id;
  const found = date
    ? await findBoardForRange(db, { teamId, viewerId, from: date, to: addDays(date, 1) })
    : await findCurrentBoard(db, { teamId, viewerId, now: new Date(now), ...datesAround(now) });
  const team = reachable(found, (candidate) => mayOverseeTeam(actor, candidate));
  const today = localDateAt(team.zone, now);
  const records = new Map(team.records.map((row) => [getDayKey(row.userId, row.date), row]));
  const updates = new Map(team.updates.map((row) => [getDayKey(row.userId, row.workDate), row]));

  function getMemberDay({ userId, firstDate, schedule }: (typeof team.members)[number]) {
    if (!schedule) {
      const record = reachable(records.get(getDayKey(userId, firstDate)));
      return { record, day: applyLeave(record, record.leave), isInTeam: true };
    }
    const history = scheduleOf(schedule);
    const day = date ? workDayOn(history, date) : findOpenWorkDay(history, firstDate, now);
    const record = getDayRecord(history, day.date, now);
    return { record, day, isInTeam: record.teamId === teamId };
  }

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
  for (const member of team.members) {
    const { record, day, isInTeam } = getMemberDay(member);
    const update = updates.get(getDayKey(member.userId, day.date));
    const isBeforeAccount = day.date < member.createdOn && record.status !== 'pending';
    if (!isInTeam || (!update && (record.kind === 'outside_employment' || isBeforeAccount)))
      continue;

    const memberFields = {
      userId: member.userId,
      name: member.name,
      workDate: day.date,
      status: record.status,
      update:
        update && mayReadUpdate(actor, { teamId, userId: update.userId, shared: update.shared })
          ? {
              id: update.id,
              firstLine: getFirstLine(update.excerpt),
              openBlockers: update.openBlockers,
              readState: readStateOf(update),
            }
          : null,
    };
    const row: BoardRow = Object.assign(
      memberFields,
      presentDuty(day),
      presentPosting(record, day),
    );
    if (member.userId === team.leadId) board.lead = row;
    else board[boardGroupOf(record)].push(row);
  }
  return board;
}
