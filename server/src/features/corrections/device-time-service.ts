import type { DeviceTimeList } from '@standup/contract/corrections';
import { getEditRestriction } from '@standup/domain/attendance-permissions';
import { isLocked } from '@standup/domain/settlement';
import { type Instant, isoOf } from '@standup/domain/time';
import { localTimeAt } from '@standup/domain/zone';
import { formatDateText } from '@standup/domain/date-text';
import type { ActorScope } from '../../http/context.ts';
import { assertUnrestricted, loadEditor } from '../attendance/editor.ts';
import { settleDays, withPeopleLocked } from '../attendance/service.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { deliverNotices, markNoticesRead } from '../notifications/service.ts';
import { loadVisibleDay } from '../timesheets/day-detail.ts';
import { getEditedDay, presentLocalDateTime } from '../timesheets/present.ts';
import { grantFullCredit } from '../updates/service.ts';
import type { UserDay } from '../updates/store.ts';
import { type DayInDoubt, findDaysInDoubt, insertAcceptances } from './store.ts';

const PAGE_SIZE = 100;

async function listAcceptableDays(scope: ActorScope): Promise<DayInDoubt[]> {
  const editor = await loadEditor(scope);
  const days = await findDaysInDoubt(scope.db, editor);
  return days.filter(
    (day) => !getEditRestriction(editor, { ...day, locked: isLocked(day, day.date) }),
  );
}

export async function listDeviceTimes(scope: ActorScope): Promise<DeviceTimeList> {
  const days = await listAcceptableDays(scope);
  const latestArrival = days.reduce((latest, { receivedAt }) => Math.max(latest, receivedAt), 0);
  return {
    totalCount: days.length,
    receivedThrough: days.length > 0 ? isoOf(latestArrival) : null,
    items: days.slice(0, PAGE_SIZE).map((day) => ({
      person: { id: day.userId, name: day.name },
      date: day.date,
      postedTime: localTimeAt(day.zone, day.postedAt),
      received: presentLocalDateTime(day.zone, day.receivedAt),
    })),
  };
}

/** Accepts the device times that `users` have on `date`. The caller has locked the users. */
async function acceptOnDate(
  scope: ActorScope,
  date: string,
  users: { userId: string; name: string }[],
): Promise<void> {
  const { db, actor, now } = scope;
  const userIds = users.map(({ userId }) => userId);
  const days = userIds.map((userId) => ({ userId, date }));
  await grantFullCredit(scope, days);
  await insertAcceptances(db, days, actor.id, new Date(now));
  await settleDays(scope, userIds, { from: date, to: date });
  await markNoticesRead(scope, { kind: 'device_time_in_doubt', subjectIds: userIds, date });

  const onlyUser = users.length === 1 ? users[0] : undefined;
  await recordAuditEvents(scope, {
    action: 'attendance.device_time_accepted',
    summary: `Accepted the device time of ${onlyUser?.name ?? `${users.length} people`} on ${formatDateText(date)}`,
    subjectId: onlyUser?.userId,
  });
  await deliverNotices(
    scope,
    days
      .filter(({ userId }) => userId !== actor.id)
      .map((day) => ({
        ...day,
        kind: 'day_corrected',
        actorId: actor.id,
        subjectId: day.userId,
        excerpt: 'Your update now counts from when you submitted it',
      })),
  );
}

/** A device time that is not in doubt, as on a repeated request, is left unchanged. */
export function acceptDeviceTime(outerScope: ActorScope, { userId, date }: UserDay) {
  return withPeopleLocked(outerScope, [userId], async (scope) => {
    const { user, entry } = await loadVisibleDay(scope, userId, date);
    assertUnrestricted(getEditRestriction(await loadEditor(scope), getEditedDay(user, entry)));
    if (!entry.record.deviceTimeInDoubt) return { acceptedCount: 0 };
    await acceptOnDate(scope, date, [user]);
    return { acceptedCount: 1 };
  });
}

/** `receivedThrough` excludes posts that arrived after the actor loaded the list. */
export async function acceptAllDeviceTimes(
  outerScope: ActorScope,
  receivedThrough: Instant = outerScope.now,
) {
  const lockedUserIds = new Set((await listAcceptableDays(outerScope)).map(({ userId }) => userId));
  return withPeopleLocked(outerScope, [...lockedUserIds], async (scope) => {
    const days = (await listAcceptableDays(scope)).filter(
      ({ userId, receivedAt }) => lockedUserIds.has(userId) && receivedAt <= receivedThrough,
    );
    for (const date of new Set(days.map((day) => day.date))) {
      await acceptOnDate(
        scope,
        date,
        days.filter((day) => day.date === date),
      );
    }
    return { acceptedCount: days.length };
  });
}
