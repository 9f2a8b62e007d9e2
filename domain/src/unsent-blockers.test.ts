import { expect, test } from 'vitest';
import { applyUnsentBlockers } from './unsent-blockers.ts';

const OPEN_BLOCKER = { text: 'No VPN access', updateId: 'monday' };

test('an unsent post adds the lines that are not open blockers yet', () => {
  const post = { id: 'tuesday', blockers: '- no VPN access\n- CI is down' };

  expect(applyUnsentBlockers([OPEN_BLOCKER], null, [post])).toEqual({
    remaining: [OPEN_BLOCKER],
    addedTexts: ['CI is down'],
  });
});

test('an unsent edit withdraws the blocker that it no longer lists', () => {
  const posted = { id: 'monday', blockers: 'No VPN access' };

  expect(applyUnsentBlockers([OPEN_BLOCKER], posted, [{ ...posted, blockers: 'None' }])).toEqual({
    remaining: [],
    addedTexts: [],
  });
});

test('an unsent edit does not add a resolved blocker again', () => {
  const posted = { id: 'monday', blockers: 'No VPN access' };

  expect(applyUnsentBlockers([], posted, [posted]).addedTexts).toEqual([]);
});
