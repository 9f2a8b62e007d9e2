import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { askAssistant, getAnswer } from '../../../test/ask-assistant.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

// The assistant only reads, so all tests share one organisation, at noon on Tuesday 12 January.
const { asha, bruno, carmen, dmitri, lead, admin, teams } = await server.createOrganisation(
  {
    asha: {},
    bruno: {},
    carmen: {},
    dmitri: {},
    lead: { role: 'lead' },
    admin: { role: 'admin', team: null },
  },
  { workingSaturdays: ['2027-01-16'], holidays: ['2027-01-26'] },
);
await admin.api.holidays.add({ name: 'Good Friday', date: '2027-03-26' });
await dmitri.api.leave.enter({
  id: randomUUID(),
  userId: dmitri.id,
  from: '2027-01-12',
  to: '2027-01-13',
  kind: 'sick',
});
for (const task of [
  { title: 'Renew the certificate', due: '2027-01-11', priority: 'high' },
  { title: 'Review the schema', due: '2027-01-14', status: 'in_progress' },
  { title: 'Tidy the wiki' },
  { title: 'Ship the importer', due: '2027-01-14', status: 'done' },
]) {
  await asha.api.tasks.create({ id: randomUUID(), ...task });
}
await server.setTime('2027-01-11T09:10:00Z');
await asha.postUpdate({ finished: 'Importer', next: 'Changelog', blockers: 'No VPN access' });
await server.setTime('2027-01-12T09:10:00Z');
const [focusItem] = (await asha.api.home.get()).focus;
const update = await asha.postUpdate({
  finished: 'Exporter',
  next: 'Docs',
  focus: [{ id: focusItem.id, state: 'done' }],
});
await server.setTime('2027-01-12T09:50:00Z');
await bruno.postUpdate();
await server.setTime('2027-01-12T12:00:00Z');

/** Each case is the asker, the question and the lines of the expected answer. */
function testAnswers(cases) {
  for (const [user, text, ...expectedLines] of cases) {
    test(`${user.name} asks "${text}"`, async () => {
      expect(await getAnswer(user, text)).toBe(expectedLines.join('\n'));
    });
  }
}

describe('not_posted', () => {
  testAnswers([
    [
      lead,
      'Who has not posted today?',
      '1 person in Core has not posted today, Tuesday 12 January:',
      '• Carmen (deadline 09:30)',
    ],
    [
      lead,
      'who has posted',
      '2 people in Core posted today, Tuesday 12 January:',
      '• Asha (09:10)',
      '• Bruno (09:50)',
    ],
    [carmen, 'have I posted', 'You have not posted yet today, Tuesday 12 January.'],
    [lead, 'who has not posted tomorrow', 'Wednesday 13 January is still to come.'],
    [
      lead,
      'who did not post last month',
      'I can check that for up to 7 days at a time. Try a shorter period.',
    ],
  ]);
});

describe('posted_late', () => {
  testAnswers([
    [
      lead,
      'who was late',
      '1 person in Core posted late today, Tuesday 12 January:',
      '• Bruno (09:50)',
    ],
    [lead, 'who posted late on monday', 'Nobody in Core posted late yesterday, Monday 11 January.'],
    [
      admin,
      'late posts in Core this week',
      '1 person in Core posted late from Monday 11 January to Tuesday 12 January:',
      '• Bruno (Tue 12 Jan, 09:50)',
    ],
    [lead, 'was Asha late', 'Asha posted on time at 09:10 today, Tuesday 12 January.'],
  ]);
});

describe('my_tasks and tasks_due', () => {
  const overdueLine = '• Renew the certificate (high priority, overdue, was due Mon 11 Jan)';
  const dueLine = '• Review the schema (due Thu 14 Jan)';
  testAnswers([
    [
      asha,
      'What are my open tasks?',
      'You have 3 open tasks:',
      overdueLine,
      dueLine,
      '• Tidy the wiki',
    ],
    [asha, 'my high priority tasks', 'You have 1 open high-priority task:', overdueLine],
    [asha, 'what do i have in progress', 'You have 1 open task in progress:', dueLine],
    [asha, 'anything due on thursday', 'You have 1 open task due on Thursday 14 January:', dueLine],
    [
      asha,
      "What's due today?",
      'You have no open tasks due today, Tuesday 12 January.',
      'You have 1 open task overdue as of Tuesday 12 January:',
      overdueLine,
    ],
  ]);
});

describe('work_day', () => {
  testAnswers([
    [
      asha,
      'Do I work this Saturday?',
      'Yes, you work on Saturday 16 January, 09:00–17:00. That is a working Saturday. The deadline for your update is 09:30.',
    ],
    [asha, 'Do I work next Saturday?', 'No, you are off on Saturday 23 January.'],
    [asha, 'am I off on 26 jan', 'Yes, you are off on Tuesday 26 January (Company holiday).'],
    [asha, 'do I work on good friday', 'No, you are off on Friday 26 March (Good Friday).'],
    [
      dmitri,
      'am I working tomorrow',
      'No, you are off tomorrow, Wednesday 13 January (sick leave).',
    ],
    [
      asha,
      'when is my next working saturday',
      'Your next working Saturday is on Saturday 16 January (09:00–17:00).',
    ],
    [asha, 'when is my next day off', 'Your next day off is on Sunday 17 January.'],
    [
      asha,
      'my shifts this weekend',
      'You have 1 working day from Saturday 16 January to Sunday 17 January:',
      '• Sat 16 Jan: 09:00–17:00',
    ],
  ]);
});

describe('next_holiday', () => {
  testAnswers([
    [asha, 'is tomorrow a holiday', 'Wednesday 13 January is not a holiday for you.'],
    [
      asha,
      'next holiday',
      'Your next holiday is Company holiday on Tuesday 26 January, in 14 days.',
    ],
    [
      asha,
      'holidays in march',
      'You have 1 holiday from Monday 1 March to Wednesday 31 March:',
      '• Fri 26 Mar: Good Friday',
    ],
    [
      asha,
      'when is Diwali',
      'Your calendar has no holiday by that name in the year from Tuesday 12 January.',
    ],
  ]);
});

describe('open_blockers', () => {
  testAnswers([
    [lead, "who's blocked", 'Core has 1 open blocker:', '• Asha: No VPN access (1 day)'],
    [lead, 'is Bruno blocked', 'Bruno has no open blockers.'],
    [lead, 'my blockers', 'You have no open blockers.'],
  ]);
});

describe('who_is_off', () => {
  testAnswers([
    [
      lead,
      'Who is off today?',
      '1 person in Core is off today, Tuesday 12 January:',
      '• Dmitri (sick leave)',
    ],
    [
      asha,
      'who is away this week',
      '1 person in Core is off from Monday 11 January to Sunday 17 January:',
      '• Dmitri: Tue 12 Jan to Wed 13 Jan',
    ],
    [
      asha,
      'when is dmitri back',
      'Dmitri is off today, Tuesday 12 January.',
      'Their next working day is Thursday 14 January.',
    ],
    [asha, 'is Bruno on leave', 'Bruno is due to work today, Tuesday 12 January.'],
  ]);
});

describe('my_streak_xp and my_hours', () => {
  testAnswers([
    [
      asha,
      "What's my streak?",
      'Your streak is 2 days (best: 2), and you have 20 XP in total.',
      'In the week of Monday 11 January you earned 20 XP, which ranks #1 of 5 in Core.',
    ],
    [
      bruno,
      'my hours',
      'Your timesheet has 8 hours from Monday 11 January to Tuesday 12 January:',
      '• Present: 1 day',
      '• Posted late: 1 day',
      '• Absent: 1 day',
    ],
  ]);
});

describe('member_update', () => {
  testAnswers([
    [
      lead,
      "what's Asha working on",
      'Asha posted today, Tuesday 12 January.',
      'Finished:',
      '• Exporter',
      '• Changelog',
      'Next:',
      '• Docs',
    ],
    [
      asha,
      'what did I post yesterday',
      'You posted yesterday, Monday 11 January.',
      'Finished:',
      '• Importer',
      'Next:',
      '• Changelog',
      'Blockers:',
      '• No VPN access',
    ],
    [
      lead,
      'what did Carmen post today',
      'I found no update from Carmen today, Tuesday 12 January.',
    ],
  ]);
});

test.each([
  [
    'who posted late yesterday',
    { screen: 'Board', params: { team: teams.Core, date: '2027-01-11' } },
  ],
  ["Asha's update", { screen: 'Update', params: { id: update.id } }],
  ['any blockers', { screen: 'Blockers', params: { of: teams.Core } }],
])('the answer to "%s" links to its screen', async (text, expectedLink) => {
  expect((await askAssistant(lead, text)).link).toEqual(expectedLink);
});
