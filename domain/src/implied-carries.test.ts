import { expect, test } from 'vitest';
import { addImpliedCarries } from './implied-carries.ts';

const ITEMS = [
  { id: 'docs', text: 'Write the docs', state: 'open' },
  { id: 'release', text: 'Release', state: 'open' },
];

test('an open item that is typed again under Next is carried', () => {
  const marks = addImpliedCarries(ITEMS, { focus: [], next: '- write the docs' });

  expect(marks).toEqual([{ id: 'docs', state: 'carried' }]);
});

test.each(['done', 'open'])('an explicit mark of %s stands', (state) => {
  const focus = [{ id: 'docs', state }];

  expect(addImpliedCarries(ITEMS, { focus, next: 'Write the docs' })).toEqual(focus);
});
