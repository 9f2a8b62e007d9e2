import type { Feed } from '@standup/contract/feed';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { belongsTo, leads, mayReadUpdate, type Viewer } from '@standup/domain/permissions';
import { workDayAt } from '@standup/domain/work-day';
import { localDateAt } from '@standup/domain/zone';
import { transact } from '../../db/transaction.ts';
import type { ActorScope } from '../../http/context.ts';
import { notFound, reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { datesAround, loadSchedules } from '../schedules/service.ts';
import { setSharing } from '../teams/service.ts';
import { presentUpdate } from '../updates/present.ts';
import { findFeedContext, findFeedUpdates, lockTeam } from './store.ts';

interface FeedFilter {
  teamId: string;
  date: CalendarDate;
  /** Adds each author's current update, whose date differs on a night shift or in another zone. */
  includesCurrent: boolean;
}

/** The updates that `scope.actor` may read, with only the fields that this viewer may see. */
export async function listFeedUpdates(
  scope: Scope & { actor: Viewer },
  { teamId, date, includesCurrent }: FeedFilter,
): Promise<Feed['items']> {
  const range = includesCurrent ? datesAround(scope.now) : { from: date, to: date };
  const teamUpdates = await findFeedUpdates(scope.db, { teamId, date, ...range });
  const updates = teamUpdates.filter((update) => mayReadUpdate(scope.actor, update));

  const authorIds = updates.map(({ userId }) => userId);
  const schedules = await loadSchedules(scope, authorIds, range);
  const schedulesByUserId = new Map(schedules.map((schedule) => [schedule.userId, schedule]));

  return updates.flatMap((update) => {
    const schedule = reachable(schedulesByUserId.get(update.userId));
    const isListed =
      update.workDate === date || update.workDate === workDayAt(schedule, scope.now).date;
    return isListed ? [presentUpdate(scope, update, schedule)] : [];
  });
}

export async function getFeed(
  scope: ActorScope,
  teamId: string,
  requestedDate?: CalendarDate,
): Promise<Feed> {
  const { db, actor, now } = scope;
  const [context] = await findFeedContext(db, { teamId, viewerId: actor.id });
  const { viewerZone } = reachable(
    context,
    ({ shares }) => leads(actor, teamId) || (shares && belongsTo(actor, teamId)),
  );

  const today = localDateAt(viewerZone, now);
  const date = requestedDate ?? today;
  const items = await listFeedUpdates(scope, { teamId, date, includesCurrent: !requestedDate });
  return { date, today, items };
}

export function updateSharing(
  outerScope: ActorScope,
  teamId: string,
  shares: boolean,
): Promise<void> {
  return transact(outerScope, async (scope) => {
    if (!leads(scope.actor, teamId)) throw notFound();
    const team = reachable(await lockTeam(scope.db, teamId));
    if (team.shares === shares) return;

    await setSharing(scope, teamId, shares);
    await recordAuditEvents(scope, {
      action: shares ? 'team.sharing_enabled' : 'team.sharing_disabled',
      summary: `Turned ${shares ? 'on' : 'off'} sharing of updates in ${team.name}`,
    });
  });
}
