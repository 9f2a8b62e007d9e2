import { randomUUID } from 'node:crypto';
import type { NewLeave } from '@standup/contract/leave';
import { DONE } from '@standup/contract/replies';
import { getLeaveRestriction } from '@standup/domain/attendance-permissions';
import { addDays, type CalendarDate, type DateRange } from '@standup/domain/calendar-date';
import { formatDateText } from '@standup/domain/date-text';
import { maySeeAttendance } from '@standup/domain/permissions';
import type { ActorScope } from '../../http/context.ts';
import { reachable, Refusal } from '../../refusal.ts';
import { assertUnrestricted, loadEditor } from '../attendance/editor.ts';
import { settleDays } from '../attendance/service.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { rescheduleFocusItems } from '../focus/service.ts';
import { notify, notifyLead } from '../notifications/service.ts';
import { once } from '../replays/service.ts';
import { getEditedDay, type UserTimesheet } from '../timesheets/present.ts';
import { loadUserTimesheet } from '../timesheets/service.ts';
import {
  findLeave,
  findOverlappingLeave,
  insertLeave,
  markLeaveCancelled,
  saveLeaveEnd,
} from './store.ts';

const KIND_LABELS = {
  annual: 'Annual leave',
  sick: 'Sick leave',
  unpaid: 'Unpaid leave',
  other: 'Other leave',
};

function formatDateRange({ from, to }: DateRange): string {
  return from === to ? formatDateText(from) : `${formatDateText(from)} to ${formatDateText(to)}`;
}

function formatLeave(leave: NewLeave): string {
  const partSuffix = leave.part === 'full' ? '' : `, ${leave.part}`;
  return `${KIND_LABELS[leave.kind]}, ${formatDateRange(leave)}${partSuffix}`;
}

/** Loads the dates of `leave`, and throws unless the actor may change the leave of every one. */
async function loadEditableDates(scope: ActorScope, leave: NewLeave): Promise<UserTimesheet> {
  const timesheet = await loadUserTimesheet(scope, leave.userId, leave);
  const editor = await loadEditor(scope);
  for (const entry of timesheet.entries) {
    assertUnrestricted(getLeaveRestriction(editor, getEditedDay(timesheet.user, entry)));
  }
  return timesheet;
}

/** A correction overrides leave, so leave on a date corrected to absent would have no effect. */
function assertNoCorrectedAbsence(leave: NewLeave, { entries }: UserTimesheet): void {
  const absence = entries.find(
    ({ status, correctionReason }) => status === 'absent' && correctionReason !== null,
  );
  if (absence && leave.part === 'full') {
    throw new Refusal(
      409,
      'DAY_CORRECTED',
      `${formatDateText(absence.date)} was corrected to absent. It must be corrected to leave first.`,
    );
  }
}

/** Settles the dates of `leave`, writes the audit event, and notifies the user and their lead. */
async function applyLeaveChange(
  scope: ActorScope,
  change: 'entered' | 'cancelled',
  leave: NewLeave,
  { user, entries }: UserTimesheet,
): Promise<void> {
  const { userId } = leave;
  await settleDays(scope, [userId], leave);
  await rescheduleFocusItems(scope, userId);

  const excerpt = formatLeave(leave);
  await recordAuditEvents(scope, {
    action: `leave.${change}`,
    summary: `${change === 'entered' ? 'Entered' : 'Cancelled'} leave for ${user.name}: ${excerpt}`,
    subjectId: userId,
  });
  const notice = { kind: `leave_${change}`, subjectId: userId, date: leave.from, excerpt } as const;
  await notify(scope, [userId], notice);
  await notifyLead(scope, entries.at(-1)?.record.teamId ?? null, notice);
}

export function enterLeave(
  outerScope: ActorScope,
  leave: NewLeave & { writeId?: string },
): Promise<{ id: string }> {
  const id = leave.id ?? randomUUID();
  const write = {
    action: 'leave.enter',
    writeId: leave.id ?? leave.writeId,
    concerns: [leave.userId],
  };
  return once(outerScope, write, async (scope) => {
    const timesheet = await loadEditableDates(scope, leave);
    const overlap = await findOverlappingLeave(scope.db, leave.userId, leave);
    if (overlap) {
      throw new Refusal(
        409,
        'LEAVE_OVERLAPS',
        `Leave is already entered for ${formatDateRange(overlap)}. Cancel that first, or choose other dates.`,
      );
    }
    assertNoCorrectedAbsence(leave, timesheet);
    await insertLeave(scope.db, { ...leave, id }, scope.actor.id, new Date(scope.now));
    await applyLeaveChange(scope, 'entered', leave, timesheet);
    return { id };
  });
}

/** Cancels the dates from `input.from` on, by default all. Dates that are not on leave are ignored. */
export async function cancelLeave(
  outerScope: ActorScope,
  input: { id: string; from?: CalendarDate; writeId?: string },
) {
  const getVisibleLeave = async ({ db, actor }: ActorScope) =>
    reachable(await findLeave(db, input.id), (row) => maySeeAttendance(actor, row));
  const { userId } = await getVisibleLeave(outerScope);

  return once(
    outerScope,
    { action: 'leave.cancel', writeId: input.writeId, concerns: [userId] },
    async (scope) => {
      // Read again with the user locked, since another request may have shortened it.
      const leave = await getVisibleLeave(scope);
      const from = input.from && input.from > leave.from ? input.from : leave.from;
      if (leave.cancelledAt || from > leave.to) return DONE;

      const cancelledDates = { ...leave, from };
      const timesheet = await loadEditableDates(scope, cancelledDates);
      if (from === leave.from) await markLeaveCancelled(scope.db, leave.id, new Date(scope.now));
      else await saveLeaveEnd(scope.db, leave.id, addDays(from, -1));
      await applyLeaveChange(scope, 'cancelled', cancelledDates, timesheet);
      return DONE;
    },
  );
}
