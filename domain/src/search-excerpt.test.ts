import { expect, test } from 'vitest';
import { createSearchExcerpt } from './search-excerpt.ts';
import { listSearchTerms } from './search-terms.ts';

/** Returns `field: text`, with matches in square brackets. */
function formatExcerpt(fields, query) {
  const update = { finished: '', next: '', blockers: '', ...fields };
  const { field, excerpt } = createSearchExcerpt(update, listSearchTerms(query));
  const segments = excerpt.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text));
  return `${field}: ${segments.join('')}`;
}

test('matching words keep their original spelling', () => {
  expect(formatExcerpt({ next: 'Call the Café owner' }, 'caf')).toBe('next: Call the [Café] owner');
});

test('the line with the most query terms is chosen', () => {
  const fields = { finished: 'VPN setup', blockers: 'No VPN access' };
  expect(formatExcerpt(fields, 'vpn access')).toBe('blockers: No [VPN] [access]');
});

test('an empty query yields the first line', () => {
  expect(formatExcerpt({ finished: '- First\n- Second' }, '')).toBe('finished: First');
});

test('a long line starts shortly before its first match', () => {
  const finished = `${'padding '.repeat(50)}needle`;
  expect(formatExcerpt({ finished }, 'needle')).toBe(`finished: …${'padding '.repeat(5)}[needle]`);
});
