import type { AttendanceLock } from '@standup/contract/corrections';
import { addDays, type CalendarDate } from '@standup/domain/calendar-date';
import { localDateAt } from '@standup/domain/zone';
import { formatDateText } from '@standup/domain/date-text';
import type { ActorScope } from '../../http/context.ts';
import { invalidField } from '../../refusal.ts';
import { settleDays, withAllUsersLocked } from '../attendance/service.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { withOrganisationLock } from '../organisation/lock.ts';
import { findLock, findTextOnlyPosts, saveLockDate } from './store.ts';

export async function getLock({ db, actor, now }: ActorScope): Promise<AttendanceLock> {
  const { lockedThrough, closedThrough, timezone } = await findLock(db, actor.orgId);
  // `closedThrough` is null when every user is past their last day.
  return {
    lockedThrough,
    lockableThrough: closedThrough ?? addDays(localDateAt(timezone, now), -1),
  };
}

async function lockDates(scope: ActorScope, lockedThrough: CalendarDate): Promise<void> {
  await saveLockDate(scope.db, scope.actor.orgId, lockedThrough);
  const summary = `Locked attendance up to ${formatDateText(lockedThrough)}`;
  await recordAuditEvents(scope, { action: 'attendance.locked', summary });
}

async function unlockDates(scope: ActorScope, lockedThrough: CalendarDate | null): Promise<void> {
  const { db, actor } = scope;
  await saveLockDate(db, actor.orgId, lockedThrough);
  const summary = lockedThrough
    ? `Unlocked attendance after ${formatDateText(lockedThrough)}`
    : 'Unlocked all attendance';
  await recordAuditEvents(scope, { action: 'attendance.unlocked', summary });

  // A post that arrived during the lock is not in its day record yet, so it could not be accepted.
  for (const { date, userIds } of await findTextOnlyPosts(db, actor.orgId, lockedThrough)) {
    await settleDays(scope, userIds, { from: date, to: date });
  }
}

async function changeLockDate(
  scope: ActorScope,
  lockedThrough: CalendarDate | null,
): Promise<AttendanceLock> {
  const lock = await getLock(scope);
  if (lockedThrough === lock.lockedThrough) return lock;

  if (lockedThrough === null || (lock.lockedThrough && lockedThrough < lock.lockedThrough)) {
    await unlockDates(scope, lockedThrough);
  } else if (lockedThrough <= lock.lockableThrough) {
    await lockDates(scope, lockedThrough);
  } else {
    throw invalidField(
      'lockedThrough',
      `Choose ${formatDateText(lock.lockableThrough)} or earlier. Later days have not closed for everyone.`,
    );
  }
  return { ...lock, lockedThrough };
}

/** An earlier date than the current one, or null, unlocks. */
export function setLock(
  outerScope: ActorScope,
  lockedThrough: CalendarDate | null,
): Promise<AttendanceLock> {
  return withOrganisationLock(outerScope, (scope) =>
    // Waits for changes in progress, which read the old lock date and would commit after the new one.
    withAllUsersLocked(scope, scope.actor.orgId, (lockedScope) =>
      changeLockDate(lockedScope, lockedThrough),
    ),
  );
}
