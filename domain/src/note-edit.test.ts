import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveNoteWrite } from './note-edit.ts';

const NOTE = { body: 'Stored', editedAt: 200, branchId: 'laptop', version: 2 };
const STALE_WRITE = { body: 'Written', editedAt: 100, branchId: 'phone', baseVersion: 1 };

test.each([
  ['is based on the current version', { baseVersion: 2 }, 'overwrite'],
  ['continues the stored branch', { branchId: 'laptop' }, 'overwrite'],
  ['repeats the stored text', { body: 'Stored' }, 'ignore'],
  ['conflicts and is earlier', {}, 'copy_write'],
  ['conflicts and is later', { editedAt: 300 }, 'copy_stored'],
  ['conflicts at the same instant', { editedAt: 200 }, 'copy_stored'],
  ['deletes text that it has not seen', { body: null }, 'copy_stored'],
])('a write that %s', (_label, fields, expected) => {
  expect(resolveNoteWrite(NOTE, { ...STALE_WRITE, ...fields })).toBe(expected);
});

test('a later edit to a deleted note becomes a copy', () => {
  const write = { ...STALE_WRITE, editedAt: 300 };

  expect(resolveNoteWrite({ ...NOTE, body: null }, write)).toBe('copy_write');
});

test('a stale write with no branch keeps both texts, whatever its time', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(null, 0, 1, 3), (editedAt, baseVersion) => {
      const write = { ...STALE_WRITE, branchId: null, editedAt, baseVersion };
      expect(resolveNoteWrite({ ...NOTE, branchId: null }, write)).toMatch(/^copy_/);
    }),
  );
});
