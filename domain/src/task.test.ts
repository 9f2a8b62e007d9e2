import { expect, test } from 'vitest';
import { compareUrgency, getNextStatus, isOverdue } from './task.ts';

test.each([
  ['todo', 'in_progress'],
  ['in_progress', 'review'],
  ['review', 'done'],
  ['done', null],
])('the status after %s is %s', (status, expected) => {
  expect(getNextStatus(status)).toBe(expected);
});

test.each([
  ['review', '2027-01-11', true],
  ['review', '2027-01-12', false],
  ['review', null, false],
  ['done', '2027-01-11', false],
])('on 12 January, a task in %s that is due %s is overdue: %s', (status, due, expected) => {
  expect(isOverdue({ status, due }, '2027-01-12')).toBe(expected);
});

test('urgency orders by due date, then by priority, with undated tasks last', () => {
  const expected = [
    { due: '2027-01-11', priority: 'low' },
    { due: '2027-01-12', priority: 'high' },
    { due: '2027-01-12', priority: 'medium' },
    { due: null, priority: 'high' },
    { due: null, priority: 'low' },
  ];

  expect(expected.toReversed().sort(compareUrgency)).toEqual(expected);
});
