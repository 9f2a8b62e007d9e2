import { randomUUID } from 'node:crypto';
import { type CalendarDate, daysBetween } from '@standup/domain/calendar-date';
import { DAY, HOUR, MINUTE } from '@standup/domain/time';
import { setBlockerStatus } from '../../../src/features/blockers/service.ts';
import { addComment } from '../../../src/features/comments/service.ts';
import { markNotificationsRead } from '../../../src/features/notifications/store.ts';
import { getUpdate, markRead } from '../../../src/features/updates/service.ts';
import type { ActorScope } from '../../../src/http/context.ts';
import { DEMO_ACCOUNTS, DEMO_PEOPLE, TEAM_LEADS } from '../people.ts';
import {
  type DemoContext,
  type DemoEvent,
  type DemoUser,
  getSeededFraction,
  pickSeededItem,
} from '../seeder.ts';
import {
  BLOCKER_COMMENTS,
  BLOCKER_TEXTS,
  COMMENT_REPLIES,
  PROGRESS_COMMENTS,
} from '../update-texts.ts';
import { getBlockerText, getPostTime } from './updates.ts';

/** Returns undefined unless the seeder posted the update, so that users' own are left unchanged. */
async function findSeededUpdate(scope: ActorScope, author: DemoUser, postedAt: number) {
  const row = await scope.db
    .selectFrom('submissions')
    .select('id')
    .where('user_id', '=', author.id)
    .where('posted_at', '=', new Date(postedAt))
    .executeTakeFirst();
  return row && getUpdate(scope, row.id);
}

function listEventsForUpdate(
  context: DemoContext,
  author: DemoUser,
  date: CalendarDate,
): DemoEvent[] {
  const seed = `${author.key}/${date}`;
  const lead = TEAM_LEADS[DEMO_PEOPLE[author.key].team];
  const postedAt = getPostTime(context, author.key, date);
  const isRecentMemberUpdate =
    author.key === DEMO_ACCOUNTS.member && Math.abs(daysBetween(date, context.firstStartDate)) <= 4;
  const blockerText = getBlockerText(context, author.key, date);
  const hasComment =
    blockerText !== '' || isRecentMemberUpdate || getSeededFraction(`comment/${seed}`) < 0.12;

  async function reviewUpdate(scope: ActorScope) {
    const update = await findSeededUpdate(scope, author, postedAt);
    if (!update?.can.markRead) return;
    await markRead(scope, update.id);
    if (!hasComment) return;
    const body = pickSeededItem(blockerText ? BLOCKER_COMMENTS : PROGRESS_COMMENTS, seed);
    await addComment(scope, { id: randomUUID(), updateId: update.id, body });
  }

  async function replyToComment(scope: ActorScope) {
    const update = await findSeededUpdate(scope, author, postedAt);
    if (update?.comments.length !== 1) return;
    const body = pickSeededItem(COMMENT_REPLIES, seed);
    await addComment(scope, { id: randomUUID(), updateId: update.id, body });
  }

  async function resolveBlockers(scope: ActorScope) {
    const update = await findSeededUpdate(scope, author, postedAt);
    for (const { id } of update?.blockerItems ?? []) await setBlockerStatus(scope, id, 'resolved');
  }

  const events: DemoEvent[] = [
    { key: `review/${seed}`, actor: lead, at: postedAt + 130 * MINUTE, run: reviewUpdate },
  ];
  if (hasComment && getSeededFraction(`reply/${seed}`) < 0.6) {
    events.push({
      key: `reply/${seed}`,
      actor: author.key,
      at: postedAt + 3 * HOUR,
      run: replyToComment,
    });
  }
  if (BLOCKER_TEXTS.includes(blockerText)) {
    events.push({
      key: `resolve/${seed}`,
      actor: lead,
      at: postedAt + 28 * HOUR,
      run: resolveBlockers,
    });
  }
  return events;
}

/** Leads read updates, comment and resolve blockers. Authors reply and read their notifications. */
export function listReviewEvents(context: DemoContext): DemoEvent[] {
  return Object.values(context.users).flatMap((user) => [
    ...context.dates.flatMap((date) => listEventsForUpdate(context, user, date)),
    {
      key: `read-notifications/${user.key}`,
      actor: user.key,
      at: context.firstStartAt - 4 * DAY,
      run: ({ db }) => markNotificationsRead(db, user.id, undefined),
    },
  ]);
}
