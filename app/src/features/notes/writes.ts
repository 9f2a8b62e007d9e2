import { ORPCError } from '@orpc/client';
import type { NoteWriteResult } from '@standup/contract/notes';
import { formatLengthLimit, lengthOf, LIMITS } from '@standup/domain/limits';
import { SECOND } from '@standup/domain/time';
import type { QueuedWrite, WriteContext } from '../../data/queued-write.ts';
import { getSyncQuery } from '../../data/use-replica.ts';

/** A note's text on this device, with the version and the branch that it was typed on. */
export interface NoteDraft {
  id: string;
  body: string;
  baseVersion: number | null;
  branchId: string;
  /** ISO 8601, by the app's clock. It orders the list until the server has given its own time. */
  editedAt: string;
}

async function applyResult(
  { replicas, cache }: WriteContext,
  body: string | null,
  { savedAs, changeNumber, hasConflict }: NoteWriteResult,
): Promise<void> {
  const record = body === null ? null : { ...savedAs, body };
  await replicas.notes.applyChange({ id: savedAs.id, changeNumber, record });
  // The response does not carry the other device's text.
  if (hasConflict) void cache.invalidateQueries(getSyncQuery(replicas.notes));
}

const noteWrite = {
  recordOf: ({ id }: NoteDraft) => `note/${id}`,
  textOf: ({ body }: NoteDraft) => body,
};

export const saveNote: QueuedWrite<NoteDraft, NoteWriteResult> = {
  ...noteWrite,
  kind: 'notes.save',
  debounceMs: SECOND,
  canReplace: (draft, previous) => draft.branchId === previous.branchId,
  async send(api, { editedAt, ...input }) {
    // Text over the limit is queued so that it survives a restart, but is not worth uploading.
    if (lengthOf(input.body) > LIMITS.note)
      throw new ORPCError('INVALID_INPUT', {
        status: 400,
        message: formatLengthLimit(LIMITS.note),
      });
    return api.notes.save(input);
  },
  confirm: (context, { body }, result) => applyResult(context, body, result),
};

export const deleteNote: QueuedWrite<NoteDraft, NoteWriteResult> = {
  ...noteWrite,
  kind: 'notes.delete',
  send: (api, { editedAt, body, ...input }) => api.notes.delete(input),
  confirm: (context, _draft, result) => applyResult(context, null, result),
};
