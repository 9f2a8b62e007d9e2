import { expect, test } from 'vitest';
import { devSettings } from '../dev/settings.ts';
import { parseSettings } from './settings.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://standup:password@localhost:5432/standup',
  PUBLIC_URL: 'https://standup.example.com',
  SECRET: devSettings('').secret,
};

test.each([
  ['TRUSTED_PROXIES', '10.0.0.0/8, 192.0.2.1/32, fd00::/64, ::1'],
  ['DATABASE_URL', 'postgres://standup:pass%2Fword@localhost/standup'],
  ['DATABASE_URL', 'postgresql://standup@/standup?host=/run/postgresql'],
])('%s accepts %s', (name, value) => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: value })).not.toThrow();
});

test.each([
  ['TRUSTED_PROXIES', 'proxy.example.com'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['TRUSTED_PROXIES', 'fd00::/129'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['DATABASE_URL', 'postgres://standup:pass/word@localhost/standup'],
  ['DATABASE_URL', 'postgres://standup:pass#word@localhost/standup'],
])('%s rejects %s', (name, value) => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});
