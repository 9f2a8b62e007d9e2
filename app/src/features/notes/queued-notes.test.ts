import { expect, test } from 'vitest';
import { applyQueuedNoteWrites } from './queued-notes.ts';

const NOTE = { id: 'note', body: 'From the laptop', branchId: 'laptop' };
const COPY = { id: 'copy', body: 'From the phone', branchId: 'phone' };

function listIdsWithQueuedSave(branchId) {
  const write = { kind: 'notes.save', input: { id: NOTE.id, body: 'More text', branchId } };
  return applyQueuedNoteWrites([NOTE, COPY], [write]).map(({ id }) => id);
}

test('a conflicted copy is hidden while a queued save continues its text', () => {
  expect(listIdsWithQueuedSave(COPY.branchId)).toEqual([NOTE.id]);
});

test('a conflicted copy stays while another text is queued', () => {
  expect(listIdsWithQueuedSave('new branch')).toEqual([NOTE.id, COPY.id]);
});
