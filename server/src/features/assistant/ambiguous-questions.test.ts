import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getAnswer } from '../../../test/ask-assistant.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

// The assistant only reads, so all tests share one organisation, at 00:40 on Saturday 16 January.
const { asha, noor, lead } = await server.createOrganisation({
  asha: { weekdays: [3, 4, 5] },
  noor: { start: '22:00', end: '06:00', weekdays: [5] },
  lead: { role: 'lead' },
});
await server.setTime('2027-01-13T09:10:00Z');
await asha.postUpdate();
await server.setTime('2027-01-15T09:50:00Z');
await asha.postUpdate({ next: 'Write the docs' });
await asha.api.leave.enter({
  id: randomUUID(),
  userId: asha.id,
  from: '2027-02-04',
  to: '2027-02-04',
  kind: 'annual',
});
await server.setTime('2027-01-16T00:40:00Z');

test("a user's own lateness over a month lists the days that were not on time", async () => {
  const answer = await getAnswer(asha, 'was I late this month');

  expect(answer.split('\n')).toEqual([
    'You posted on time on 1 of 3 working days from Friday 1 January to Saturday 16 January:',
    '• Thu 14 Jan: did not post',
    '• Fri 15 Jan: posted late at 09:50',
  ]);
});

test('a question about focus items lists them and not the tasks', async () => {
  expect(await getAnswer(asha, 'what are my focus items')).toBe(
    'You have 1 open focus item:\n• Write the docs (for Wed 20 Jan)',
  );
});

test('booked leave means future leave', async () => {
  expect(await getAnswer(asha, 'do I have leave booked')).toBe(
    'Your next day of leave is on Thursday 4 February (annual leave).',
  );
});

test('after midnight the answer includes the shift in progress', async () => {
  expect(await getAnswer(noor, 'when does my shift end')).toContain(
    'Your shift from Friday 15 January runs until 06:00 today.',
  );
});

test('a lead who asks who was absent is told who did not post', async () => {
  expect(await getAnswer(lead, 'who was absent on Thursday')).toContain(
    '1 person in Core did not post on Thursday 14 January:\n• Asha',
  );
});

test('a teammate who asks who was absent is not told who did not post', async () => {
  expect(await getAnswer(noor, 'who was absent on Thursday')).not.toContain('Asha');
});

test('an XP answer for a month says that it covers one week', async () => {
  expect(await getAnswer(asha, 'my xp this month')).toContain('one week at a time');
});

test.each(['When is my deadline?', "what's the deadline"])(
  'on a day off "%s" gives the next deadline for an update',
  async (question) => {
    expect(await getAnswer(asha, question)).toBe(
      'You work on Wednesday 20 January, 09:00–17:00. The deadline for your update is 09:30.',
    );
  },
);

test('a deadline for a task means the tasks that are due', async () => {
  expect(await getAnswer(asha, 'when is my deadline for that task')).toContain('open tasks due');
});
