import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatInteger } from './number-text.ts';

test("an integer is formatted as in Intl's English locale", () => {
  fc.assert(
    fc.property(fc.integer(), (value) => {
      expect(formatInteger(value)).toBe(value.toLocaleString('en'));
    }),
  );
});
