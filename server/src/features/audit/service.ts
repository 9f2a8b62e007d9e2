import type { AuditEntry, AuditFilter } from '@standup/contract/audit';
import { localDateAt, localTimeAt } from '@standup/domain/zone';
import type { ActorScope } from '../../http/context.ts';
import type { Scope } from '../../services.ts';
import {
  type AuditEvent,
  findAuditEvents,
  findOrganisationZone,
  insertAuditEvents,
} from './store.ts';

export type { AuditEvent };

const PAGE_SIZE = 50;

/**
 * Records `events` in the transaction of `scope`. A summary is the sentence that admins read, such
 * as "Moved Priya Nair to Platform". `actor.id` is null for a server command.
 */
export async function recordAuditEvents(
  { db, now, actor }: Scope & { actor: { id: string | null; orgId: string } },
  ...events: AuditEvent[]
): Promise<void> {
  if (events.length > 0) await insertAuditEvents(db, actor, events, new Date(now));
}

export async function listAuditEntries({ db, actor }: ActorScope, filter: AuditFilter) {
  const { timezone } = await findOrganisationZone(db, actor.orgId);
  const rows = await findAuditEvents(db, actor.orgId, filter, PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE).map(({ id, createdAt, ...event }): AuditEntry => ({
    ...event,
    id: String(id),
    createdAt: createdAt.toISOString(),
    date: localDateAt(timezone, createdAt.getTime()),
    time: localTimeAt(timezone, createdAt.getTime()),
  }));
  return { items, more: rows.length > PAGE_SIZE, timezone };
}
