import { describe, expect, test } from 'vitest';
import { ADMIN, getFieldErrors } from '../../../test/administration.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

function createUsers() {
  return server.createOrganisation({ admin: ADMIN, lead: { role: 'lead' }, member: {} });
}

async function getLeadership(admin, { id }) {
  const { role, ledTeams } = await admin.api.people.get({ id });
  return { role, teams: ledTeams.map(({ name }) => name) };
}

describe('role and leadership', () => {
  test('appointing a member gives them the role lead', async () => {
    const { admin, member, teams } = await createUsers();

    await admin.api.teams.update({ id: teams.Core, leadId: member.id });

    expect(await getLeadership(admin, member)).toEqual({ role: 'lead', teams: ['Core'] });
  });

  test('a replaced lead becomes a member', async () => {
    const { admin, lead, member, teams } = await createUsers();

    await admin.api.teams.update({ id: teams.Core, leadId: member.id });

    expect(await getLeadership(admin, lead)).toEqual({ role: 'member', teams: [] });
  });

  test("a replaced lead loses the team's board at once", async () => {
    const { admin, lead, teams } = await createUsers();
    await lead.api.board.get({ id: teams.Core });

    await admin.api.teams.update({ id: teams.Core, leadId: null });

    await expect(lead.api.board.get({ id: teams.Core })).rejects.toMatchObject({ status: 404 });
  });

  test('a lead of two teams stays a lead after losing one', async () => {
    const { admin, lead, teams } = await createUsers();
    await admin.api.teams.create({ name: 'Sales', leadId: lead.id });

    await admin.api.teams.update({ id: teams.Core, leadId: null });

    expect(await getLeadership(admin, lead)).toEqual({ role: 'lead', teams: ['Sales'] });
  });

  test('an admin who leads stays an admin', async () => {
    const { admin, teams } = await createUsers();

    await admin.api.teams.update({ id: teams.Core, leadId: admin.id });

    expect(await getLeadership(admin, admin)).toEqual({ role: 'admin', teams: ['Core'] });
  });

  test.each([
    ['member', 'lead', ['Core']],
    ['lead', 'member', []],
    ['lead', 'admin', ['Core']],
  ])('a %s who gets the role %s leads %j', async (userKey, role, expectedTeams) => {
    const users = await createUsers();

    await users.admin.api.people.update({ id: users[userKey].id, role });

    expect(await getLeadership(users.admin, users[userKey])).toEqual({
      role,
      teams: expectedTeams,
    });
  });

  test('a deactivated lead stops leading', async () => {
    const { admin, lead } = await createUsers();

    await admin.api.people.deactivate({ id: lead.id });

    expect(await getLeadership(admin, lead)).toEqual({ role: 'member', teams: [] });
  });

  test('a deactivated person cannot be appointed', async () => {
    const { admin, member, teams } = await createUsers();
    await admin.api.people.deactivate({ id: member.id });

    const request = admin.api.teams.update({ id: teams.Core, leadId: member.id });

    expect(await getFieldErrors(request)).toEqual({ leadId: 'Member is deactivated' });
  });

  test("appointing another organisation's person gets 404", async () => {
    const { member } = await createUsers();
    const { admin, teams } = await createUsers();

    const request = admin.api.teams.update({ id: teams.Core, leadId: member.id });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });
});

describe('teams', () => {
  test('are listed with their lead and active member count', async () => {
    const { admin, lead, member, teams } = await createUsers();
    await admin.api.people.deactivate({ id: member.id });

    expect((await admin.api.teams.list()).items).toEqual([
      { id: teams.Core, name: 'Core', lead: { id: lead.id, name: 'Lead' }, memberCount: 1 },
    ]);
  });

  test('are listed for a lead only if they lead them', async () => {
    const { admin, lead } = await createUsers();
    await admin.api.teams.create({ name: 'Sales' });

    expect((await lead.api.teams.list()).items).toMatchObject([{ name: 'Core' }]);
  });

  test('keep their lead when renamed', async () => {
    const { admin, lead, teams } = await createUsers();

    await admin.api.teams.update({ id: teams.Core, name: 'Platform' });

    expect((await getLeadership(admin, lead)).teams).toEqual(['Platform']);
  });

  test('have unique names in any letter case', async () => {
    const { admin } = await createUsers();

    expect(await getFieldErrors(admin.api.teams.create({ name: 'CORE' }))).toEqual({
      name: 'A team with this name already exists',
    });
  });

  test('can be deleted while unused, which demotes their lead', async () => {
    const { admin, member } = await createUsers();
    const { id } = await admin.api.teams.create({ name: 'Sales', leadId: member.id });

    await admin.api.teams.remove({ id });

    expect(await getLeadership(admin, member)).toEqual({ role: 'member', teams: [] });
  });

  test('cannot be deleted once they have attendance', async () => {
    const { admin, lead, member, teams } = await createUsers();
    await member.postUpdate();
    await admin.api.people.move({ userIds: [lead.id, member.id], teamId: null });

    await expect(admin.api.teams.remove({ id: teams.Core })).rejects.toMatchObject({
      code: 'IN_USE',
    });
  });
});
