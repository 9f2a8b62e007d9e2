import type { DayDetail } from '@standup/contract/timesheets';
import { getEditRestriction, getLeaveRestriction } from '@standup/domain/attendance-permissions';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { mayReadUpdate } from '@standup/domain/permissions';
import { type Instant, isoOf } from '@standup/domain/time';
import type { TimesheetEntry } from '@standup/domain/timesheet-day';
import { workDayOn } from '@standup/domain/work-day';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import { loadEditor } from '../attendance/editor.ts';
import { presentDuty } from '../schedules/present.ts';
import { workDayOf } from '../schedules/service.ts';
import {
  getAssignment,
  getEditedDay,
  presentLocalDateTime,
  presentTimesheetDay,
} from './present.ts';
import { loadVisibleTimesheet } from './service.ts';
import { findDaySources } from './store.ts';

function presentAttribution<Source extends { at: Instant }>(source: Source) {
  return { ...source, at: isoOf(source.at) };
}

/** Throws 404 unless the actor may see the user's attendance on `date`. */
export async function loadVisibleDay(scope: ActorScope, userId: string, date: CalendarDate) {
  const { user, entries } = await loadVisibleTimesheet(scope, { userId }, { from: date, to: date });
  return { user, entry: reachable(entries[0]) };
}

export async function isFutureDay(
  scope: ActorScope,
  userId: string,
  entry: TimesheetEntry,
): Promise<boolean> {
  return !entry.final && entry.date > (await workDayOf(scope, userId)).date;
}

export async function getDayDetail(
  scope: ActorScope,
  userId: string,
  date: CalendarDate,
): Promise<DayDetail> {
  const { user, entry } = await loadVisibleDay(scope, userId, date);
  const { update, leave, acceptance } = await findDaySources(scope.db, userId, date);
  const editor = await loadEditor(scope);
  const { record } = entry;
  const editedDay = getEditedDay(user, entry);
  const canEdit = entry.tracked && !getEditRestriction(editor, editedDay);

  return {
    ...presentTimesheetDay(user, entry),
    ...getAssignment(user, date),
    person: { id: userId, name: user.name },
    zone: record.zone,
    deadlineTime: presentDuty(workDayOn(user, date)).deadlineTime,
    received:
      record.receivedAt === null ? null : presentLocalDateTime(record.zone, record.receivedAt),
    xp: record.xp,
    streakEffect: record.streakEffect,
    updateId: update && mayReadUpdate(editor, update) ? update.id : null,
    leaveEntered: entry.leave && leave && presentAttribution(leave),
    deviceTimeAccepted: acceptance && presentAttribution(acceptance),
    corrections: user.corrections.filter((item) => item.date === date).map(presentAttribution),
    can: {
      correct: canEdit && !(await isFutureDay(scope, userId, entry)),
      acceptDeviceTime: canEdit && record.deviceTimeInDoubt,
      enterLeave:
        !entry.leave &&
        ['absent', 'pending'].includes(entry.status) &&
        entry.correctionReason === null &&
        !getLeaveRestriction(editor, editedDay),
    },
  };
}
