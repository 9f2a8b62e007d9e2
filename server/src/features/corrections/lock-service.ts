import type { AttendanceLock } from '@standup/contract/corrections';
import { addDays, type CalendarDate } from '@standup/domain/calendar-date';
import { localDateAt } from '@standup/domain/zone';
import type { ActorScope } from '../../http/context.ts';
import { invalidField } from '../../refusal.ts';
import { formatDate } from '../attendance/date-text.ts';
import { withPeopleLocked } from '../attendance/service.ts';
import { audit } from '../audit/service.ts';
import { findLock, findOrganisationUserIds, saveLockDate } from './store.ts';

export async function getLock({ db, actor, now }: ActorScope): Promise<AttendanceLock> {
  const { lockedThrough, closedThrough, timezone } = await findLock(db, actor.orgId);
  // `closedThrough` is null when every user is past their last day.
  return {
    lockedThrough,
    lockableThrough: closedThrough ?? addDays(localDateAt(timezone, now), -1),
  };
}

function formatUnlockSummary(lockedThrough: CalendarDate | null): string {
  return lockedThrough
    ? `Unlocked attendance after ${formatDate(lockedThrough)}`
    : 'Unlocked all attendance';
}

/** An earlier date than the current one, or null, unlocks. */
export async function setLock(
  outer: ActorScope,
  lockedThrough: CalendarDate | null,
): Promise<AttendanceLock> {
  const userIds = await findOrganisationUserIds(outer.db, outer.actor.orgId);
  // Waits for changes in progress, which read the old lock date and would commit after the new one.
  return withPeopleLocked(outer, userIds, async (scope) => {
    const lock = await getLock(scope);
    if (lockedThrough === lock.lockedThrough) return lock;

    if (lockedThrough === null || lockedThrough < (lock.lockedThrough ?? lockedThrough)) {
      await audit(scope, {
        action: 'attendance.unlocked',
        summary: formatUnlockSummary(lockedThrough),
      });
    } else if (lockedThrough <= lock.lockableThrough) {
      await audit(scope, {
        action: 'attendance.locked',
        summary: `Locked attendance up to ${formatDate(lockedThrough)}`,
      });
    } else {
      throw invalidField(
        'lockedThrough',
        `Choose ${formatDate(lock.lockableThrough)} or earlier. Later days have not closed for everyone.`,
      );
    }
    await saveLockDate(scope.db, scope.actor.orgId, lockedThrough);
    return { ...lock, lockedThrough };
  });
}
