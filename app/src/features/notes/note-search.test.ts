import { expect, test } from 'vitest';
import { filterNotes, summariseNote } from './note-search.ts';

const MEETING = { body: 'Meeting with Sofía\nAgree the budget' };
const SHOPPING = { body: 'Shopping\nBudget: 20' };

test.each([
  ['', [MEETING, SHOPPING]],
  ['SOFIA', [MEETING]],
  ['budget  meeting', [MEETING]],
  ['.*', []],
])('filterNotes finds the notes that have every word of "%s"', (search, expected) => {
  expect(filterNotes([MEETING, SHOPPING], search)).toEqual(expected);
});

test('the title is the first line with text, and the preview joins the rest', () => {
  expect(summariseNote({ body: '\n  Plan\n\n- one\n- two' }, '')).toEqual({
    title: 'Plan',
    preview: '- one - two',
  });
});

test('the preview shows a match that is far into the note', () => {
  const body = `Plan\n${'filler '.repeat(100)}budget`;

  expect(summariseNote({ body }, 'budget').preview).toMatch(/^….{0,20}budget$/);
});
