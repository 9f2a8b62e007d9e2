import type { Scope } from '../../services.ts';
import { type AuditEvent, insertAuditEvent } from './store.ts';

/**
 * Records what someone did, in the transaction that does it. The summary is the sentence that
 * admins read, such as "Moved Priya Nair to Platform". A server command has no actor id.
 */
export function audit(
  { db, now, actor }: Scope & { actor: { id: string | null; orgId: string } },
  event: AuditEvent,
): Promise<void> {
  return insertAuditEvent(db, actor, event, new Date(now));
}
