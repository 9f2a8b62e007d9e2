import type { AuditFilter } from '@standup/contract/audit';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { containsWords } from '../people/text-search.ts';

export interface AuditEvent {
  /** A stable name, such as `person.deactivated`. */
  action: `${string}.${string}`;
  summary: string;
  /** The person whom it concerns, if one. */
  subjectId?: string;
}

export async function insertAuditEvents(
  db: Db,
  actor: { id: string | null; orgId: string },
  events: AuditEvent[],
  now: Date,
): Promise<void> {
  const rows = events.map(({ action, summary, subjectId }) => ({
    org_id: actor.orgId,
    actor_id: actor.id,
    subject_id: subjectId,
    action,
    summary,
    created_at: now,
  }));
  await db.insertInto('audit_events').values(rows).execute();
}

/** The trigram index finds one or two letters only at the start of a word. */
function createWordCondition(word: string) {
  if (!/^[a-z]{1,2}$/i.test(word)) return containsWords('audit_events.search_text', word);
  const pattern = `(^|[ (-])${word.toLowerCase()}`;
  return sql<boolean>`audit_events.search_text ~ ${pattern}`;
}

export function findAuditEvents(db: Db, orgId: string, filter: AuditFilter, limit: number) {
  const { search, actorId, subjectId, before } = filter;
  let query = db
    .selectFrom('audit_events')
    .select((eb) => [
      'id',
      'action',
      'summary',
      'created_at as createdAt',
      jsonObjectFrom(
        eb
          .selectFrom('users')
          .select(['users.id', 'users.name'])
          .whereRef('users.id', '=', 'audit_events.actor_id'),
      ).as('actor'),
    ])
    .where('org_id', '=', orgId);
  for (const word of search?.match(/\S+/g) ?? []) query = query.where(createWordCondition(word));
  if (actorId) query = query.where('actor_id', '=', actorId);
  if (subjectId) query = query.where('subject_id', '=', subjectId);
  if (before) query = query.where('id', '<', Number(before));
  return query.orderBy('id', 'desc').limit(limit).execute();
}

export function findOrganisationZone(db: Db, orgId: string) {
  return db
    .selectFrom('organisations')
    .select('timezone')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}
