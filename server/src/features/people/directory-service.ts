import type { PeopleFilter } from '@standup/contract/people';
import type { ActorScope } from '../../http/context.ts';
import { findPeople } from './directory-store.ts';

const PAGE_SIZE = 50;

export async function listPeople({ db, actor }: ActorScope, filter: PeopleFilter) {
  const rows = await findPeople(db, actor, filter, PAGE_SIZE + 1);
  return { items: rows.slice(0, PAGE_SIZE), more: rows.length > PAGE_SIZE };
}
