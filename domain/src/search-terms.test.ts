import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listSearchTerms } from './search-terms.ts';

const anyText = fc.string({ unit: 'grapheme', maxLength: 200 });

test('a term holds nothing that a tsvector literal would need to escape', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      for (const term of listSearchTerms(text)) expect(term).toMatch(/^[^'\\\s]+$/);
    }),
  );
});

test('every prefix of a text matches that text', () => {
  const unit = fc.constantFrom(...'abÉß 12-.数据库ทดส');
  fc.assert(
    fc.property(fc.string({ unit }), fc.string({ unit }), (prefix, suffix) => {
      const terms = listSearchTerms(prefix + suffix);
      for (const queryTerm of listSearchTerms(prefix)) {
        expect(terms.some((term) => term.startsWith(queryTerm))).toBe(true);
      }
    }),
  );
});

test('a ticket id yields the whole id and its number', () => {
  expect(listSearchTerms('fix/PAY-240')).toEqual(['fix', 'pay-240', '240']);
});

test('a very long word is truncated to 64 characters', () => {
  expect(listSearchTerms('я'.repeat(2000))).toEqual(['я'.repeat(64)]);
});
