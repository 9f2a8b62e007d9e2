import { addDays, datesIn, utcDateOf } from '@standup/domain/calendar-date';
import { DAY } from '@standup/domain/time';
import { localDateAt } from '@standup/domain/zone';
import { transact } from '../../src/db/transaction.ts';
import { datesAround, loadSchedules } from '../../src/features/schedules/service.ts';
import { reachable, Refusal } from '../../src/refusal.ts';
import type { Scope } from '../../src/services.ts';
import { createDemoOrganisations } from './organisations.ts';
import { DEMO_USER_KEYS, getDemoEmail } from './people.ts';
import { SEEDERS } from './seeder-list.ts';
import type { DemoContext, DemoEvent } from './seeder.ts';
import {
  createDemoTables,
  type DemoState,
  findActor,
  findCompletedEventKeys,
  findDemoState,
  insertCompletedEvent,
  insertDemoState,
} from './store.ts';

const HISTORY_DAYS = 42;

function initialiseDemo(outerScope: Scope): Promise<DemoState> {
  const firstStartAt = outerScope.now;
  const createdAt = firstStartAt - HISTORY_DAYS * DAY;

  return transact({ ...outerScope, now: createdAt }, async (scope) => {
    const { timezone, userIdsByEmail } = await createDemoOrganisations(scope, firstStartAt);
    const users = {} as DemoContext['users'];
    for (const key of DEMO_USER_KEYS) {
      const id = reachable(userIdsByEmail[getDemoEmail(key)]);
      const [schedule] = await loadSchedules(scope, [id], datesAround(createdAt));
      const { teamId, zone } = reachable(schedule);
      users[key] = { key, id, teamId, zone };
    }
    const state = {
      users,
      createdAt,
      firstStartAt,
      firstStartDate: localDateAt(timezone, firstStartAt),
    };
    await insertDemoState(scope.db, state);
    return state;
  });
}

async function runEvent(outerScope: Scope, userId: string, event: DemoEvent): Promise<void> {
  await transact(outerScope, async (scope) => {
    const actor = await findActor(scope.db, userId);
    if (actor) await event.run({ ...scope, actor, now: event.at });
    await insertCompletedEvent(scope.db, event.key);
  });
}

/**
 * Creates the demo organisations on the first call, then runs every event that is due and has not
 * run. An event that the rules reject, after a user changed the demo, is listed in `rejections`.
 */
export async function seedDemo(scope: Scope) {
  const { db, now } = scope;
  await createDemoTables(db);
  const state = (await findDemoState(db)) ?? (await initialiseDemo(scope));
  const dates = datesIn({ from: utcDateOf(state.createdAt), to: addDays(utcDateOf(now), 1) });

  const completedKeys = await findCompletedEventKeys(db);
  const dueEvents = SEEDERS.flatMap((listEvents) => listEvents({ ...state, dates }))
    .filter(
      ({ key, at, dueAt = at }) => !completedKeys.has(key) && at >= state.createdAt && dueAt <= now,
    )
    .sort((first, second) => first.at - second.at);

  const rejections: string[] = [];
  for (const event of dueEvents) {
    try {
      await runEvent(scope, state.users[event.actor].id, event);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await insertCompletedEvent(db, event.key);
      rejections.push(`${event.key}: ${error.message}`);
    }
  }
  return { users: state.users, rejections };
}
