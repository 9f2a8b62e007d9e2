import type { Session } from '../../data/session.ts';
import { draftsOf } from '../compose/drafts.ts';
import { getRecordingStore } from '../voice/stored-recording.ts';

/** How many items signing out would lose. Several writes to one record count once. */
export async function countUnsentItems(session: Session): Promise<number> {
  const queuedRecords = new Set(session.outbox.snapshot().map(({ record }) => record));
  const drafts = await draftsOf(session).all();
  const recording = await getRecordingStore(session).load();
  return queuedRecords.size + drafts.length + (recording ? 1 : 0);
}
