import type { LeavePage, LeavePeriod } from '@standup/contract/leave';
import { type AttendanceEditor, getLeaveRestriction } from '@standup/domain/attendance-permissions';
import { type CalendarDate, datesIn } from '@standup/domain/calendar-date';
import { isLocked } from '@standup/domain/settlement';
import type { ActorScope } from '../../http/context.ts';
import { loadEditor } from '../attendance/editor.ts';
import { workDayOf } from '../schedules/service.ts';
import { getGroup } from '../timesheets/service.ts';
import { findLeavePage, type LeaveQuery, type LeaveRow } from './store.ts';

const PAGE_SIZE = 30;

interface Paging {
  period: LeavePeriod;
  after?: string;
}

function findFirstCancellableDate(editor: AttendanceEditor, row: LeaveRow): CalendarDate | null {
  const isCancellable = (date: CalendarDate) =>
    !getLeaveRestriction(editor, {
      ...row,
      teamId: (row.formerTeamDays.find((day) => day.date === date) ?? row).teamId,
      locked: isLocked(row, date),
      closed: date <= row.closedThrough,
    });
  return datesIn(row).find(isCancellable) ?? null;
}

async function listLeave(
  scope: ActorScope,
  owner: Pick<LeaveQuery, 'userId' | 'teamId'>,
  { period, after }: Paging,
): Promise<LeavePage> {
  const { db, actor } = scope;
  const editor = await loadEditor(scope);
  const today = (await workDayOf(scope, actor.id)).date;
  const rows = await findLeavePage(db, {
    ...owner,
    orgId: actor.orgId,
    period,
    today,
    after,
    limit: PAGE_SIZE + 1,
  });
  const items = rows.slice(0, PAGE_SIZE).map((row) => ({
    id: row.id,
    person: { id: row.userId, name: row.userName },
    from: row.from,
    to: row.to,
    kind: row.kind,
    part: row.part,
    enteredBy: row.enteredBy,
    cancellableFrom: findFirstCancellableDate(editor, row),
  }));
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}

export function listOwnLeave(scope: ActorScope, paging: Paging): Promise<LeavePage> {
  return listLeave(scope, { userId: scope.actor.id }, paging);
}

/** A null `teamId` lists the organisation's leave. */
export async function listGroupLeave(
  scope: ActorScope,
  teamId: string | null,
  paging: Paging,
): Promise<LeavePage> {
  const group = await getGroup(scope, teamId);
  return listLeave(scope, { teamId: group.teamId }, paging);
}
