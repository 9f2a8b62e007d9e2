import {
  addDays,
  daysBetween,
  isCalendarDate,
  SATURDAY,
  weekdayOf,
} from '@standup/domain/calendar-date';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { QUESTION_CONTEXT } from '../../../../test/assistant-questions/evaluate.ts';
import { DATE_WORDS } from './date-words.ts';
import { parseQuestion } from './parse-question.ts';

/** By default today is Tuesday 12 January 2027. */
function parseText(text, context = {}) {
  return parseQuestion(text, { ...QUESTION_CONTEXT, ...context });
}

function createTeam(name, memberNames = []) {
  const members = memberNames.map((memberName) => ({
    id: memberName,
    name: memberName,
    teamId: name,
  }));
  return { id: name, name, members };
}

describe('dates', () => {
  test.each([
    ['Do I work this Saturday?', '2027-01-16'],
    ['do i work next saturday', '2027-01-23'],
    ['am I working Saturday week', '2027-01-23'],
    ['is 3rd saturday off for me', '2027-01-16'],
    ['is 2nd saturday off', '2027-02-13'],
    ['is the first saturday of march working', '2027-03-06'],
    ['are we working the last Saturday of the month', '2027-01-30'],
    ['did I work last saturday', '2027-01-09'],
    ['do I work on monday', '2027-01-18'],
    ['who posted late on monday', '2027-01-11'],
    ['who was off on friday', '2027-01-08'],
    ['who posted late last tuesday', '2027-01-05'],
    ['who is off friday next week', '2027-01-22'],
    ['do i wrk tommorow', '2027-01-13'],
    ['who is off day after tmrw', '2027-01-14'],
    ['do I work on 26 jan', '2027-01-26'],
    ['do I work on January 26th', '2027-01-26'],
    ['do I work on the 26th of Jan?', '2027-01-26'],
    ['do I work on Saturday 30 January', '2027-01-30'],
    ['do I work on Saturday the 30th', '2027-01-30'],
    ['do I work on 02/03', '2027-03-02'],
    ['do I work on 2.3.2027', '2027-03-02'],
    ['do I work on 2027-03-02', '2027-03-02'],
    ['who posted late on 30 dec', '2026-12-30'],
    ['who posted late on the 5th', '2027-01-05'],
    ['am I off on the 5th', '2027-02-05'],
    ['who posted late 4 days ago', '2027-01-08'],
    ['anything due by EOD?', '2027-01-12'],
  ])('"%s" is about %s', (text, date) => {
    expect(parseText(text).period).toEqual({ from: date, to: date });
  });

  test.each([
    ['hours last week', '2027-01-04', '2027-01-10'],
    ['timesheet for last month', '2026-12-01', '2026-12-31'],
    ['my hours in December', '2026-12-01', '2026-12-31'],
    ['my hours last January', '2026-01-01', '2026-01-31'],
    ['holidays next January', '2028-01-01', '2028-01-31'],
    ['holidays in December', '2027-12-01', '2027-12-31'],
    ['am I working this weekend', '2027-01-16', '2027-01-17'],
    ['anything due in the next fortnight', '2027-01-12', '2027-01-26'],
    ['hours for the past 7 days', '2027-01-06', '2027-01-12'],
    ['tasks due by Friday', '2027-01-12', '2027-01-15'],
    ['bank hols before May', '2027-01-12', '2027-04-30'],
    ['hours since 4 jan', '2027-01-04', '2027-01-12'],
    ['hours between 4 jan and 8 jan', '2027-01-04', '2027-01-08'],
    ['holidays this quarter', '2027-01-01', '2027-03-31'],
  ])('"%s" is about %s to %s', (text, from, to) => {
    expect(parseText(text).period).toEqual({ from, to });
  });

  test('"this Saturday" is today on a Saturday, and otherwise the coming one', () => {
    fc.assert(
      fc.property(fc.nat(730), (offset) => {
        const localDate = addDays('2027-01-01', offset);
        const { from } = parseText('Do I work this Saturday?', { localDate }).period;
        expect(daysBetween(localDate, from)).toBe((SATURDAY - weekdayOf(localDate) + 7) % 7);
      }),
    );
  });

  test.each([
    ['have I posted today', '2027-01-11'],
    ['what time do I start tonight', '2027-01-12'],
  ])('after midnight on a night shift, "%s" is about %s', (text, date) => {
    expect(parseText(text, { workDate: '2027-01-11' }).period.from).toBe(date);
  });

  test.each(['31 feb', '45/13', '1 jan 9999', 'the 5th saturday of february', 'the 32nd'])(
    'the impossible date "%s" gets the fallback',
    (dateText) => {
      expect(parseText(`do I work on ${dateText}`).intent).toBe('unknown');
    },
  );

  test('any mix of date words gives a valid period or none', () => {
    const word = fc.oneof(
      fc.constantFrom(...DATE_WORDS),
      fc.constantFrom('next', 'last', 'by', 'before', 'after', 'since', 'in', 'days', '3rd'),
      fc.nat(3000).map(String),
    );
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const { period } = parseText(`who is off ${words.join(' ')}`);
        fc.pre(period !== null);
        expect(isCalendarDate(period.from) && period.from <= period.to).toBe(true);
      }),
    );
  });
});

describe('names', () => {
  test.each([
    ['what did will write', 'Will Turner'],
    ["what was May's update", 'May Chen'],
    ["mark's update", 'Mark Evans'],
    ["what's siobhan working on", 'Siobhán O’Connor'],
    ["what did O'Connor post", 'Siobhán O’Connor'],
    ["Deshpande sir's status", 'Anil Deshpande'],
    ['what did priay post', 'Priya Nair'],
    ['toms update', 'Tom Brennan'],
  ])('"%s" names %s', (text, name) => {
    expect(parseText(text).namedPeople).toMatchObject([{ name }]);
  });

  test.each(['will I work on Saturday', 'holidays in May', 'who will be off'])(
    '"%s" names nobody',
    (text) => {
      expect(parseText(text).has('person')).toBe(false);
    },
  );

  test('a full name selects one of two people with the same first name', () => {
    const teams = [createTeam('Core', ['Priya Nair', 'Priya Shah'])];

    expect(parseText('what did Priya Shah post', { teams }).namedPeople).toMatchObject([
      { name: 'Priya Shah' },
    ]);
  });

  test('a known first name with another surname selects nobody', () => {
    expect(parseText('what did Priya Kapoor post').namedPeople).toEqual([]);
  });

  test('a first name that is a known word is found', () => {
    const teams = [createTeam('Core', ['Summer Jones'])];

    expect(parseText('is Summer off today', { teams }).namedPeople).toHaveLength(1);
  });

  test('a name in another script is found', () => {
    const teams = [createTeam('Core', ['Олена Коваль'])];

    expect(parseText('what did Олена post', { teams }).namedPeople).toHaveLength(1);
  });

  test("a team's name selects that team", () => {
    const teams = [createTeam('Core'), createTeam('Payments API')];

    expect(parseText('who is off in payments api', { teams }).namedTeams).toMatchObject([
      { name: 'Payments API' },
    ]);
  });
});

describe('typos', () => {
  test.each([
    ['swapped letters', 'my tsaks', 'my_tasks'],
    ['a missing letter', 'any blokers', 'open_blockers'],
    ['an extra letter', 'next holidday', 'next_holiday'],
    ['an adjacent key', 'my tasjs', 'my_tasks'],
    ['a wrong vowel', 'who is on leeve', 'who_is_off'],
    ['misplaced doubled letters', 'is tommorow off', 'work_day'],
  ])('%s is corrected in "%s"', (_kind, text, intent) => {
    expect(parseText(text).intent).toBe(intent);
  });

  test.each(['my talks', 'my shirt', 'who is lame'])(
    'the real word in "%s" is not corrected',
    (text) => {
      expect(parseText(text).intent).toBe('unknown');
    },
  );
});

test.each([
  ["Sorry to interrupt, what's due?", 'tasks_due'],
  ['Howdy partner! Resolve all blockers', 'unknown'],
])('the small talk in "%s" does not change the intent', (text, intent) => {
  expect(parseText(text).intent).toBe(intent);
});
