import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isolateRightToLeft, joinDetails } from './bidi.ts';

const MARK = '\u200E';

test.each(['ليلى حداد', 'בן-גוריון', 'علی\u200Cرضا'])('marks both ends of the name %s', (name) => {
  expect(isolateRightToLeft(`${name} replied`)).toBe(`${MARK}${name}${MARK} replied`);
});

test('leaves left-to-right scripts unchanged', () => {
  expect(isolateRightToLeft('Zoë, प्रिया, 欧阳')).toBe('Zoë, प्रिया, 欧阳');
});

test('adds nothing but marks', () => {
  const removeMarks = (text: string) => text.replaceAll(MARK, '');
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('a', 'ل', 'ב', ' ', '-', '1') }), (text) => {
      expect(removeMarks(isolateRightToLeft(text))).toBe(text);
    }),
  );
});

test('joinDetails keeps a date after a right-to-left name', () => {
  expect(joinDetails(['ليلى', '1 Feb'])).toBe(`${MARK}ليلى${MARK} · 1 Feb`);
});

test('joinDetails omits empty details', () => {
  expect(joinDetails([null, 'Product', '', false, 'London'])).toBe('Product · London');
});
