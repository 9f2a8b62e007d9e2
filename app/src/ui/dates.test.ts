import { datesIn } from '@standup/domain/calendar-date';
import { expect, test } from 'vitest';
import { formatDate } from './dates.ts';

const LEAP_YEAR_DATES = datesIn({ from: '2028-01-01', to: '2028-12-31' });

test.each([
  ['short', { weekday: 'short', day: 'numeric', month: 'short' }],
  ['long', { weekday: 'long', day: 'numeric', month: 'long' }],
  ['full', { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }],
  ['dayMonth', { day: 'numeric', month: 'short' }],
  ['withYear', { day: 'numeric', month: 'short', year: 'numeric' }],
  ['month', { month: 'long', year: 'numeric' }],
  ['weekday', { weekday: 'long' }],
  ['weekdayShort', { weekday: 'short' }],
  ['weekdayInitial', { weekday: 'narrow' }],
] as const)("the %s style equals Intl's en-GB format without its comma", (style, options) => {
  const formatter = new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
  const expected = LEAP_YEAR_DATES.map((date) => formatter.format(new Date(date)).replace(',', ''));

  expect(LEAP_YEAR_DATES.map((date) => formatDate(date, style))).toEqual(expected);
});
