import type { PeopleFilter, Person } from '@standup/contract/people';
import { sortShifts } from '@standup/domain/weekly-shifts';
import { workDayAt } from '@standup/domain/work-day';
import type { ActorScope } from '../../http/context.ts';
import { notFound, reachable } from '../../refusal.ts';
import { datesAround, loadSchedules } from '../schedules/service.ts';
import {
  findActiveCount,
  findActivePeople,
  findPeople,
  findPerson,
  type PeopleSelector,
} from './directory-store.ts';

const PAGE_SIZE = 50;

export async function listPeople({ db, actor }: ActorScope, filter: PeopleFilter) {
  const rows = await findPeople(db, actor, filter, PAGE_SIZE + 1);
  return { items: rows.slice(0, PAGE_SIZE), more: rows.length > PAGE_SIZE };
}

export async function getPerson(scope: ActorScope, userId: string): Promise<Person> {
  const person = reachable(await findPerson(scope.db, scope.actor.orgId, userId));
  const schedules = await loadSchedules(scope, [userId], datesAround(scope.now));
  const schedule = reachable(schedules[0]);
  return {
    ...person,
    startDate: schedule.startDate,
    lastDay: schedule.lastDay,
    createdOn: schedule.createdOn,
    today: workDayAt(schedule, scope.now).date,
    timezone: schedule.zone,
    shifts: sortShifts(schedule.shifts),
  };
}

/** Rejects with 404 if `selector.userIds` has an id that is not an active person's. */
export async function listActivePeople({ db, actor }: ActorScope, selector: PeopleSelector) {
  const people = await findActivePeople(db, actor.orgId, selector);
  if (selector.userIds && people.length < new Set(selector.userIds).size) throw notFound();
  return people;
}

export function countActivePeople({ db, actor }: ActorScope): Promise<number> {
  return findActiveCount(db, actor.orgId);
}
