import { expect, test } from 'vitest';
import { getChangedFields } from './changed-fields.ts';

const current = { name: 'Asha', phone: '+12025550142' };

test('getChangedFields omits equal and undefined values', () => {
  expect(getChangedFields(current, { name: 'Asha', phone: undefined })).toStrictEqual({});
});

test('getChangedFields treats null as a change', () => {
  expect(getChangedFields(current, { phone: null })).toEqual({ phone: null });
});

test('getChangedFields includes a cleared due date and omits unchanged fields', () => {
  const task = { title: 'Task', status: 'todo', due: '2027-01-12', priority: 'low' };

  expect(getChangedFields(task, { ...task, due: null })).toEqual({ due: null });
});
