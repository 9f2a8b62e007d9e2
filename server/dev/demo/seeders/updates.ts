import { randomUUID } from 'node:crypto';
import { type CalendarDate, daysBetween } from '@standup/domain/calendar-date';
import { HOUR, type Instant, MINUTES_PER_DAY, getMinuteOfDay } from '@standup/domain/time';
import { instantAt } from '@standup/domain/zone';
import { getHome } from '../../../src/features/home/service.ts';
import { postUpdate } from '../../../src/features/updates/posting-service.ts';
import type { ActorScope } from '../../../src/http/context.ts';
import { DEMO_ACCOUNTS, DEMO_PEOPLE, DEMO_USER_KEYS, type DemoUserKey } from '../people.ts';
import {
  type DemoContext,
  type DemoEvent,
  getCyclicItem,
  getSeededFraction,
  pickSeededItem,
} from '../seeder.ts';
import { BLOCKER_TEXTS, WORK_ITEMS } from '../update-texts.ts';

type PostOutcome = 'on_time' | 'late' | 'missed';

/** Whoever tries the demo posts today's update for these accounts. */
const INTERACTIVE_USERS: DemoUserKey[] = [DEMO_ACCOUNTS.member, DEMO_ACCOUNTS.basic];
const GUARANTEED_STREAK_DAYS = 17;

/** Fills the Late and Not posted groups of the lead's board on the first start. */
const FIRST_START_OUTCOMES: Partial<Record<DemoUserKey, PostOutcome>> = {
  tom: 'late',
  marek: 'missed',
};

/** These users repeat one blocker in every update of the last days before the first start. */
const OPEN_BLOCKERS: Partial<Record<DemoUserKey, { text: string; ageInDays: number }>> = {
  maya: { text: 'Waiting for the new signing certificate', ageInDays: 3 },
  kenji: { text: 'Finance has not confirmed the VAT rules for Norway', ageInDays: 6 },
  amara: { text: 'Cannot log in to the device farm', ageInDays: 0 },
};

/** A week before the first start, an outage delayed two posts beyond the offline allowance. */
function getQueuedMs(context: DemoContext, key: DemoUserKey, date: CalendarDate): number {
  const isDelayed =
    ['kenji', 'amara'].includes(key) && daysBetween(date, context.firstStartDate) === 7;
  return isDelayed ? 3 * HOUR : 0;
}

function getOutcome(context: DemoContext, key: DemoUserKey, date: CalendarDate): PostOutcome {
  const ageInDays = daysBetween(date, context.firstStartDate);
  if (ageInDays === 0) return FIRST_START_OUTCOMES[key] ?? 'on_time';
  if (INTERACTIVE_USERS.includes(key) && ageInDays <= GUARANTEED_STREAK_DAYS) return 'on_time';
  if (getQueuedMs(context, key, date) > 0) return 'on_time';
  const fraction = getSeededFraction(`outcome/${key}/${date}`);
  if (fraction < 0.03) return 'missed';
  return fraction < 0.14 ? 'late' : 'on_time';
}

/** The instant at which `key` posts on `date`, if that is a working day. */
export function getPostTime(context: DemoContext, key: DemoUserKey, date: CalendarDate): Instant {
  const jitterMinutes = Math.floor(getSeededFraction(`time/${key}/${date}`) * 32);
  const offsetMinutes = getOutcome(context, key, date) === 'late' ? 40 : -5;
  const minutes = getMinuteOfDay(DEMO_PEOPLE[key].start) + offsetMinutes + jitterMinutes;
  return instantAt(context.users[key].zone, date, minutes);
}

export function getBlockerText(context: DemoContext, key: DemoUserKey, date: CalendarDate): string {
  const openBlocker = OPEN_BLOCKERS[key];
  const ageInDays = daysBetween(date, context.firstStartDate);
  if (openBlocker && ageInDays >= 0 && ageInDays <= openBlocker.ageInDays) return openBlocker.text;
  const isBlocked = getSeededFraction(`blocked/${key}/${date}`) < 0.1;
  return isBlocked ? pickSeededItem(BLOCKER_TEXTS, `blocker/${key}/${date}`) : '';
}

async function postDemoUpdate(
  scope: ActorScope,
  context: DemoContext,
  key: DemoUserKey,
  date: CalendarDate,
) {
  const home = await getHome(scope);
  if (home.workDate !== date || !home.shift || home.update) return;

  // Leila carries her first item for a week, so that the lead sees an often-carried one.
  const isStalled = key === 'leila' && Math.abs(daysBetween(date, context.firstStartDate)) <= 6;
  const carriesFirstItem = isStalled || getSeededFraction(`carry/${key}/${date}`) < 0.25;
  const openItems = home.focus.filter(({ state }) => state === 'open');
  const doneItems = openItems.slice(carriesFirstItem ? 1 : 0);

  const workItems = WORK_ITEMS[DEMO_PEOPLE[key].discipline];
  const itemIndex = 2 * context.dates.indexOf(date) + 3 * DEMO_USER_KEYS.indexOf(key);
  await postUpdate(scope, {
    id: randomUUID(),
    finished: doneItems.map(({ text }) => text).join('\n'),
    next: [itemIndex, itemIndex + 1].map((index) => getCyclicItem(workItems, index)).join('\n'),
    blockers: getBlockerText(context, key, date),
    focus: openItems.map((item) => ({
      id: item.id,
      state: doneItems.includes(item) ? 'done' : 'carried',
    })),
    viaVoice: false,
    queuedMs: getQueuedMs(context, key, date),
  });
}

export function listUpdateEvents(context: DemoContext): DemoEvent[] {
  const events: DemoEvent[] = [];
  for (const { key, zone } of Object.values(context.users)) {
    for (const date of context.dates) {
      if (getOutcome(context, key, date) === 'missed') continue;
      events.push({
        key: `update/${key}/${date}`,
        actor: key,
        at: getPostTime(context, key, date) + getQueuedMs(context, key, date),
        dueAt: INTERACTIVE_USERS.includes(key) ? instantAt(zone, date, MINUTES_PER_DAY) : undefined,
        run: (scope) => postDemoUpdate(scope, context, key, date),
      });
    }
  }
  return events;
}
