import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { askAssistant, getAnswer } from '../../../test/ask-assistant.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();
const TODAY = '2027-01-12';

const USER_KEYS = ['priya', 'lead', 'admin', 'teammate', 'otherLead', 'otherAdmin'];

let fixture;
let priya;
beforeEach(async () => {
  const { otherAdmin } = await server.createOrganisation({ otherAdmin: { role: 'admin' } });
  const organisation = await server.createOrganisation(
    {
      priya: { location: 'Leeds' },
      teammate: {},
      lead: { role: 'lead' },
      otherLead: { role: 'lead', team: 'Payments' },
      admin: { role: 'admin', team: null },
    },
    { locations: [{ name: 'Leeds', timezone: 'Europe/London' }] },
  );
  fixture = { ...organisation, otherAdmin };
  priya = organisation.priya;
  await server.setTime(`${TODAY}T11:00:00Z`);
});

/**
 * Lists the users for whom `changeData` changes the answer to one of `questions`. A user whose
 * answers are all unchanged has learnt nothing about that data.
 */
async function listUsersWithChangedAnswers(questions, changeData) {
  const getAnswers = async (key) =>
    (await Promise.all(questions.map((text) => getAnswer(fixture[key], text)))).join('\n');

  const answersBefore = await Promise.all(USER_KEYS.map(getAnswers));
  await changeData();
  const answersAfter = await Promise.all(USER_KEYS.map(getAnswers));
  return USER_KEYS.filter((_, index) => answersAfter[index] !== answersBefore[index]);
}

const postUpdate = () => priya.postUpdate({ blockers: 'No VPN access' });
const createTask = () => priya.api.tasks.create({ id: randomUUID(), title: 'Private', due: TODAY });
const enableSharing = () =>
  fixture.lead.api.feed.setSharing({ id: fixture.teams.Core, shares: true });

async function enterLeave(kind) {
  const id = randomUUID();
  await priya.api.leave.enter({ id, userId: priya.id, from: '2027-01-13', to: '2027-01-13', kind });
  return id;
}

test('not_posted: only the member, their lead and an admin learn that they posted', async () => {
  const questions = ['who has not posted in Core', 'who has posted in Core this week'];

  expect(await listUsersWithChangedAnswers(questions, postUpdate)).toEqual([
    'priya',
    'lead',
    'admin',
  ]);
});

test("not_posted: a member gets their own status and is told that the list is the lead's", async () => {
  expect(await getAnswer(fixture.teammate, 'Who has not posted today?')).toBe(
    "You have not posted yet today, Tuesday 12 January.\nThe team's list is only for your lead.",
  );
});

test('posted_late: only the member, their lead and an admin learn the timing', async () => {
  const questions = ['who posted late in Core', 'did Priya post late in Core'];

  expect(await listUsersWithChangedAnswers(questions, postUpdate)).toEqual([
    'priya',
    'lead',
    'admin',
  ]);
});

test('my_tasks: only the owner learns of a task', async () => {
  const questions = ['my open tasks', "Priya's tasks", 'my tasks and those of Priya in Core'];

  expect(await listUsersWithChangedAnswers(questions, createTask)).toEqual(['priya']);
});

test('tasks_due: only the owner learns of a due date', async () => {
  const questions = ["what's due today", 'what is due for Priya', 'tasks due in Core'];

  expect(await listUsersWithChangedAnswers(questions, createTask)).toEqual(['priya']);
});

test("work_day: the answer covers only the asker's own schedule", async () => {
  const questions = ['do I work tomorrow', 'is my team working tomorrow'];

  expect(await listUsersWithChangedAnswers(questions, () => enterLeave('sick'))).toEqual(['priya']);
});

test("next_holiday: only a location's own users learn of its holiday", async () => {
  const holiday = { name: 'Office move', date: '2027-02-01', locationId: fixture.locations.Leeds };
  const addHoliday = () => fixture.admin.api.holidays.add(holiday);

  expect(
    await listUsersWithChangedAnswers(['next holiday', 'holidays in February'], addHoliday),
  ).toEqual(['priya']);
});

test('open_blockers: only the member and their lead learn of a blocker', async () => {
  const questions = ['open blockers in Core', "Priya's blockers in Core"];

  expect(await listUsersWithChangedAnswers(questions, postUpdate)).toEqual(['priya', 'lead']);
});

describe('who_is_off', () => {
  const questions = [
    'who in Core is off sick tomorrow',
    'is Priya in Core on sick leave tomorrow',
    'who is off this week',
  ];

  test('only the team and an admin learn that a member is off', async () => {
    expect(await listUsersWithChangedAnswers(questions, () => enterLeave('sick'))).toEqual([
      'priya',
      'lead',
      'admin',
      'teammate',
    ]);
  });

  test('a teammate does not learn the kind of leave', async () => {
    const id = await enterLeave('annual');
    async function replaceLeave() {
      await priya.api.leave.cancel({ id });
      await enterLeave('sick');
    }

    expect(await listUsersWithChangedAnswers(questions, replaceLeave)).toEqual([
      'priya',
      'lead',
      'admin',
    ]);
  });

  test('the answer does not reveal whether a member has posted', async () => {
    expect(
      await listUsersWithChangedAnswers(
        ['who is absent today', 'who is working today'],
        postUpdate,
      ),
    ).toEqual([]);
  });
});

test("my_streak_xp: only the team and an admin learn a member's weekly XP", async () => {
  const questions = ['my streak', 'who is top of the Core leaderboard'];

  expect(await listUsersWithChangedAnswers(questions, postUpdate)).toEqual([
    'priya',
    'lead',
    'admin',
    'teammate',
  ]);
});

test("my_hours: the answer covers only the asker's own hours", async () => {
  const questions = ['my hours this week', 'how many hours did Priya work', 'Core timesheet'];

  expect(await listUsersWithChangedAnswers(questions, postUpdate)).toEqual(['priya']);
});

describe('member_update', () => {
  const questions = ['what did Priya in Core post today', "Priya's latest update"];

  test('only the member and their lead learn of an unshared update', async () => {
    expect(await listUsersWithChangedAnswers(questions, postUpdate)).toEqual(['priya', 'lead']);
  });

  test('a teammate also learns of a shared update', async () => {
    await enableSharing();

    expect(await listUsersWithChangedAnswers(questions, postUpdate)).toEqual([
      'priya',
      'lead',
      'teammate',
    ]);
  });

  test('a shared update has neither its timing nor its time', async () => {
    await enableSharing();
    await postUpdate();

    expect(await getAnswer(fixture.teammate, questions[0])).not.toMatch(/late|11:00/i);
  });

  test('turning sharing on does not reveal an earlier update', async () => {
    await postUpdate();

    expect(await listUsersWithChangedAnswers(questions, enableSharing)).toEqual([]);
  });
});

test.each(['what did NAME post today', 'is NAME off today', 'was NAME late', 'is NAME blocked'])(
  '"%s" gets one answer for a name in another team and an unknown name',
  async (template) => {
    await postUpdate();
    const askAbout = async (name) => {
      const { intent, answer, link } = await askAssistant(
        fixture.otherLead,
        template.replace('NAME', name),
      );
      return { intent, answer, link };
    };

    expect(await askAbout('Priya')).toEqual(await askAbout('Zebediah'));
  },
);
