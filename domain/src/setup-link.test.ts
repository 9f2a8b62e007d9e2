import { expect, test } from 'vitest';
import { formatSetupLink, parseSetupLink } from './setup-link.ts';

test.each(['https://standup.example.com', 'http://localhost:3000', 'http://[::1]:3000'])(
  'a link to %s parses back to its parts',
  (serverUrl) => {
    const link = { serverUrl, token: '0123abcdef' };

    expect(parseSetupLink(` ${formatSetupLink(link)}\n`)).toEqual(link);
  },
);

test.each([
  'standup.example.com',
  'https://standup.example.com/setup',
  'https://standup.example.com/home#0123',
  'https://trusted.example.com@other.example.com/setup#0123',
  'ftp://standup.example.com/setup#0123',
])('%s is not a setup link', (url) => {
  expect(parseSetupLink(url)).toBeNull();
});
