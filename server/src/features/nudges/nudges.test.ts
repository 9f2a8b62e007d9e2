import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

async function createOverdueTeam(people = {}) {
  const organisation = await server.createOrganisation({
    lead: { role: 'lead' },
    asha: {},
    ...people,
  });
  await server.setTime('2027-01-12T10:00:00Z');
  return { ...organisation, id: organisation.teams.Core };
}

async function listNudgeNotifications(user) {
  return (await user.api.notifications.list({})).items.filter(({ kind }) => kind === 'nudge');
}

test('a nudge notifies the overdue member', async () => {
  const { id, lead, asha } = await createOverdueTeam();
  await lead.api.nudges.send({ id, userId: asha.id });

  expect(await listNudgeNotifications(asha)).toMatchObject([
    { actor: { id: lead.id }, date: '2027-01-12' },
  ]);
});

test('posting marks the nudge as read', async () => {
  const { id, lead, asha } = await createOverdueTeam();
  await lead.api.nudges.send({ id });

  await asha.postUpdate();

  expect(await listNudgeNotifications(asha)).toMatchObject([{ read: true }]);
});

test('a sent nudge is listed for the lead', async () => {
  const { id, lead, asha } = await createOverdueTeam();
  await lead.api.nudges.send({ id });

  expect((await lead.api.nudges.list({ id })).items).toEqual([
    { userId: asha.id, workDate: '2027-01-12' },
  ]);
});

test('a second nudge on the same day is rejected', async () => {
  const { id, lead, asha } = await createOverdueTeam();
  await lead.api.nudges.send({ id });

  await expect(lead.api.nudges.send({ id, userId: asha.id })).rejects.toMatchObject({
    code: 'NUDGE_LIMIT',
  });
});

test('concurrent nudges notify once', async () => {
  const { id, lead, asha } = await createOverdueTeam();
  await Promise.all([lead.api.nudges.send({ id }), lead.api.nudges.send({ id })]);

  expect(await listNudgeNotifications(asha)).toHaveLength(1);
});

test('a member can be nudged again on the next day', async () => {
  const { id, lead, asha } = await createOverdueTeam();
  await lead.api.nudges.send({ id });
  await server.setTime('2027-01-13T10:00:00Z');
  await lead.api.nudges.send({ id });

  expect(await listNudgeNotifications(asha)).toHaveLength(2);
});

test('nudging all skips members who posted, are off, are on leave or are not due yet', async () => {
  const { id, lead, asha, posted, onLeave } = await createOverdueTeam({
    posted: {},
    off: { weekdays: [1] },
    onLeave: {},
    notDue: { start: '11:00' },
  });
  await posted.postUpdate();
  await onLeave.api.leave.enter({
    id: randomUUID(),
    userId: onLeave.id,
    from: '2027-01-12',
    to: '2027-01-12',
    kind: 'sick',
  });

  expect((await lead.api.nudges.send({ id })).items).toMatchObject([{ userId: asha.id }]);
});

test('nudging a member who is off is rejected', async () => {
  const { id, lead, off } = await createOverdueTeam({ off: { weekdays: [1] } });

  await expect(lead.api.nudges.send({ id, userId: off.id })).rejects.toMatchObject({
    code: 'NOT_OVERDUE',
  });
});

test("nudging another team's member answers 404", async () => {
  const { id, lead, outsider } = await createOverdueTeam({ outsider: { team: 'Other' } });

  await expect(lead.api.nudges.send({ id, userId: outsider.id })).rejects.toMatchObject({
    status: 404,
  });
});
