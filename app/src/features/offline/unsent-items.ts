import type { Session } from '../../data/session.ts';
import { draftsOf } from '../compose/drafts.ts';

/** How many drafts and records signing out would lose. Several writes to one record count once. */
export async function countUnsentItems(session: Session): Promise<number> {
  const queuedRecords = new Set(session.outbox.snapshot().map(({ record }) => record));
  const drafts = await draftsOf(session).all();
  return queuedRecords.size + drafts.length;
}
