import { BOARD_GROUPS } from '@standup/domain/board-group';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../test/test-server.ts';
import { seedDemo } from './seed-demo.ts';

async function seedAt(server, isoTime) {
  server.clock.stoppedAt = Date.parse(isoTime);
  const { users, rejections } = await seedDemo(server.createScope());
  await server.setTime(isoTime);
  const member = server.createClient(users.maya.id);
  const lead = server.createClient(users.daniel.id);
  return { member, lead, teamId: users.daniel.teamId, rejections };
}

describe.each([
  ['a Saturday night', '2027-01-16T22:59:00Z'],
  ['Christmas Day', '2026-12-25T09:00:00Z'],
])('a first start on %s', (_label, startTime) => {
  let server;
  let demo;
  beforeAll(async () => {
    server = await startTestServer();
    demo = await seedAt(server, startTime);
  });
  afterAll(() => server.stop());

  test('has no event that the rules reject', () => {
    expect(demo.rejections).toEqual([]);
  });

  test('gives the member a streak', async () => {
    expect((await demo.member.api.home.get()).streak).toBeGreaterThanOrEqual(5);
  });

  test('leaves the member an update to post before the deadline', async () => {
    const home = await demo.member.api.home.get();
    expect(home.update).toBeNull();
    expect(Date.parse(home.schedule[0].deadline)).toBeGreaterThan(Date.parse(startTime));
  });

  test.each(BOARD_GROUPS)("has someone in the board's %s group", async (group) => {
    const board = await demo.lead.api.board.get({ id: demo.teamId });
    expect(board[group]).not.toEqual([]);
  });
});

describe('a second start a week later', () => {
  let server;
  let member;
  let updateId;
  let firstStreak;
  beforeAll(async () => {
    server = await startTestServer();
    ({ member } = await seedAt(server, '2027-01-12T09:20:00Z'));
    updateId = (await member.postUpdate({ finished: 'Typed by a user' })).id;
    firstStreak = (await member.api.home.get()).streak;
    await seedAt(server, '2027-01-19T09:20:00Z');
  });
  afterAll(() => server.stop());

  test('keeps the update that a user posted', async () => {
    const update = await member.api.updates.get({ id: updateId });
    expect(update).toMatchObject({ finished: 'Typed by a user', otherTexts: [], comments: [] });
  });

  test('continues the streak over the days between', async () => {
    expect((await member.api.home.get()).streak).toBeGreaterThanOrEqual(firstStreak + 4);
  });
});
