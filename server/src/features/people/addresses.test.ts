import { expect, test } from 'vitest';
import { normaliseEmail, normalisePhone } from './addresses.ts';

test.each([
  [' Asha.Rao@Example.COM ', 'asha.rao@example.com'],
  ["sean.o'brien+hr@example.co.uk", "sean.o'brien+hr@example.co.uk"],
])('normaliseEmail converts %j to %s', (text, expected) => {
  expect(normaliseEmail(text)).toBe(expected);
});

test.each([
  '',
  'asha',
  'asha.rao@example',
  'a@example.com,b@example.com',
  'a@example.com\nBcc: b@example.com',
])('normaliseEmail rejects %j', (text) => {
  expect(normaliseEmail(text)).toBeNull();
});

test.each([
  ['+44 7700 900123', null, '+447700900123'],
  ['0044 (0)7700-900123', null, '+447700900123'],
  ['(+44) 7700 900123', null, '+447700900123'],
  ['07700 900123', 'GB', '+447700900123'],
  ['(202) 555-0142', 'US', '+12025550142'],
  ['+91 98765 43210', 'GB', '+919876543210'],
])('normalisePhone converts %j in %s to %s', (text, country, expected) => {
  expect(normalisePhone(text, country)).toBe(expected);
});

test.each(['07700 900123', '+44 123', 'call +447700900123', '+1 202 555 0142 ext. 7'])(
  'normalisePhone rejects %j when no country is given',
  (text) => {
    expect(normalisePhone(text)).toBeNull();
  },
);
