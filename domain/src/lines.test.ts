import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blockerLinesOf, linesOf, withLines } from './lines.ts';

test.each([
  '- Fix login',
  '* Fix login',
  '• Fix login',
  '1. Fix login',
  '2) Fix login',
  '- [ ] Fix login',
])('the list marker of "%s" is removed', (line) => expect(linesOf(line)).toEqual(['Fix login']));

test.each(['-5% error rate', '1.5 days of testing', '2027 budget'])(
  '"%s" keeps its leading number',
  (line) => {
    expect(linesOf(line)).toEqual([line]);
  },
);

test('a repeated line counts once, in any letter case', () => {
  expect(linesOf('Fix login\r\n\r\nfix  LOGIN.')).toEqual(['Fix login']);
});

test.each(['None', 'no blockers', 'n/a', 'nil', '-', '- None.'])(
  '"%s" is not a blocker',
  (line) => {
    expect(blockerLinesOf(line)).toEqual([]);
  },
);

test.each(['No access to staging', 'None of the tests run'])('"%s" is a blocker', (line) => {
  expect(blockerLinesOf(line)).toEqual([line]);
});

test("appending a field's own lines leaves it unchanged", () => {
  const arbitraryField = fc.array(fc.string({ unit: 'grapheme' })).map((lines) => lines.join('\n'));
  fc.assert(
    fc.property(arbitraryField, (field) => {
      expect(withLines(field, linesOf(field))).toBe(field);
    }),
  );
});
