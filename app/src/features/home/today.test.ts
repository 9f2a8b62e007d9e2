import { beforeAll, expect, test } from 'vitest';
import { startSuiteServer } from '../../../../server/test/suite-server.ts';
import { getToday } from './today.ts';

const server = await startSuiteServer();
let cachedOnMonday;

beforeAll(async () => {
  const options = { timezone: 'America/New_York', holidays: ['2027-01-14'] };
  const { member } = await server.createOrganisation({ member: {} }, options);
  await server.setTime('2027-01-11T14:05:00Z');
  await member.postUpdate();
  cachedOnMonday = await member.api.home.get();
});

function getTodayAt(isoTime) {
  return getToday(cachedOnMonday, [], Date.parse(isoTime));
}

test.each([
  ['2027-01-12T04:59:59Z', '2027-01-11'],
  ['2027-01-12T05:00:00Z', '2027-01-12'],
  ['2027-01-25T15:00:00Z', '2027-01-25'],
  ['2027-03-01T15:00:00Z', '2027-03-01'],
])('at %s the cached Home gives the date %s', (isoTime, expected) => {
  expect(getTodayAt(isoTime)).toMatchObject({ workDate: expected, localDate: expected });
});

test("a later day does not show the cached day's update", () => {
  expect(getTodayAt('2027-01-12T15:00:00Z').update).toBeNull();
});

test('a later holiday has no shift', () => {
  expect(getTodayAt('2027-01-14T15:00:00Z').shift).toBeNull();
});

test('the seven recent days end with the current date', () => {
  const { recentDays } = getTodayAt('2027-01-17T15:00:00Z');

  expect(recentDays.map(({ status }) => status).join()).toBe(
    'present,pending,pending,holiday,pending,off,off',
  );
});

const TUESDAY = Date.parse('2027-01-12T15:00:00Z');
const WEDNESDAY = Date.parse('2027-01-13T15:00:00Z');

function createTuesdayWrite(kind, next) {
  return { kind, input: { workDate: '2027-01-12', next, focus: [] } };
}

test('the unsent focus items are the Next lines of the latest queued edit', () => {
  const writes = [
    createTuesdayWrite('updates.post', 'Docs'),
    createTuesdayWrite('updates.edit', '- Write the docs\n- Release'),
  ];

  const { unsentFocusTexts } = getToday(cachedOnMonday, writes, TUESDAY);

  expect(unsentFocusTexts).toEqual(['Write the docs', 'Release']);
});

test("yesterday's queued update is still reported as unsent", () => {
  const writes = [createTuesdayWrite('updates.post', 'Docs')];

  expect(getToday(cachedOnMonday, writes, WEDNESDAY).earlierUnsentDates).toEqual(['2027-01-12']);
});
