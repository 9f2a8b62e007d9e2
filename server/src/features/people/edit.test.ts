import { describe, expect, test } from 'vitest';
import { ADMIN, createEmail, listAuditSummaries } from '../../../test/administration.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { sendAddressChangeMessage } from './jobs.ts';

const server = await startSuiteServer();

test('an edit keeps the fields that it omits', async () => {
  const { admin, member } = await server.createOrganisation({
    admin: ADMIN,
    member: { employeeId: 'E7' },
  });
  const before = await admin.api.people.get({ id: member.id });

  await admin.api.people.update({ id: member.id, name: 'Asha Rao' });

  expect(await admin.api.people.get({ id: member.id })).toEqual({ ...before, name: 'Asha Rao' });
});

test('an edit that changes no schedule has no appliesFrom', async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });

  expect(await admin.api.people.update({ id: admin.id, employeeId: 'E1' })).toEqual({
    appliesFrom: null,
  });
});

describe('an address change', () => {
  async function changeEmail() {
    const { admin, member } = await server.createOrganisation({ admin: ADMIN, member: {} });
    const newEmail = createEmail();
    await admin.api.people.update({ id: member.id, email: newEmail });
    return { admin, member, newEmail };
  }

  test('is audited with both addresses', async () => {
    const { admin, member, newEmail } = await changeEmail();

    expect(await listAuditSummaries(admin)).toEqual([
      `Changed Member's email address from ${member.email} to ${newEmail}`,
    ]);
  });

  test('notifies the person in the app', async () => {
    const { admin, member } = await changeEmail();

    const { items } = await member.api.notifications.list({});

    expect(items).toMatchObject([{ kind: 'address_changed', actor: { id: admin.id } }]);
  });

  test('sends a message to the previous address', async () => {
    const { member } = await changeEmail();

    await server.runJobs();

    const message = server.inbox.messages.find(({ to }) => to === member.email);
    expect(message.text).toContain('An admin changed the address');
  });

  test('revokes a code that was sent to the previous address', async () => {
    const { admin, member } = await server.createOrganisation({ admin: ADMIN, member: {} });
    const { requestId } = await member.api.signIn.requestCode({ identifier: member.email });
    const [code] = server.inbox.messages.at(-1).text.match(/\b\d{6}\b/);

    await admin.api.people.update({ id: member.id, email: createEmail() });

    await expect(member.api.signIn.verifyCode({ requestId, code })).rejects.toThrow(
      'Code invalid or expired',
    );
  });

  test('is not recorded for another spelling of the same addresses', async () => {
    const { admin, member } = await server.createOrganisation({
      admin: ADMIN,
      member: { phone: '+447700900123' },
    });

    await admin.api.people.update({
      id: member.id,
      email: member.email.toUpperCase(),
      phone: '+44 7700 900 123',
    });

    expect(await listAuditSummaries(admin)).toEqual([]);
  });
});

describe('a move to another team after posting', () => {
  async function moveAfterPosting() {
    const users = await server.createOrganisation({
      admin: ADMIN,
      member: {},
      oldLead: { role: 'lead' },
      newLead: { role: 'lead', team: 'Sales' },
    });
    await server.setTime('2027-01-12T09:10:00Z');
    const update = await users.member.postUpdate({ blockers: 'No VPN' });
    const change = await users.admin.api.people.update({
      id: users.member.id,
      teamId: users.teams.Sales,
    });
    return { ...users, update, change };
  }

  test('applies from the next day', async () => {
    expect((await moveAfterPosting()).change.appliesFrom).toBe('2027-01-13');
  });

  test('leaves the update with the previous team', async () => {
    const {
      oldLead,
      newLead,
      update: { id },
    } = await moveAfterPosting();

    await expect(oldLead.api.updates.get({ id })).resolves.toMatchObject({ id });
    await expect(newLead.api.updates.get({ id })).rejects.toMatchObject({ status: 404 });
  });

  test('takes open blockers to the new team', async () => {
    const { newLead, teams } = await moveAfterPosting();

    expect((await newLead.api.blockers.ofTeam({ id: teams.Sales })).items).toMatchObject([
      { text: 'No VPN' },
    ]);
  });
});

describe('moving a selection', () => {
  test('moves only the selected people', async () => {
    const { admin, asha, bruno, locations } = await server.createOrganisation(
      { admin: ADMIN, asha: {}, bruno: {}, carmen: {} },
      { locations: [{ name: 'Paris', timezone: 'Europe/Paris' }] },
    );

    await admin.api.people.move({ userIds: [asha.id, bruno.id], locationId: locations.Paris });

    const { items } = await admin.api.people.list({ locationId: locations.Paris });
    expect(items.map(({ name }) => name)).toEqual(['Asha', 'Bruno']);
  });

  test('records no move for a person who is already in the team', async () => {
    const { admin, asha, bruno, teams } = await server.createOrganisation({
      admin: ADMIN,
      asha: {},
      bruno: { team: 'Sales' },
    });

    await admin.api.people.move({ userIds: [asha.id, bruno.id], teamId: teams.Sales });

    const { items } = await admin.api.audit.list({});
    expect(items.map(({ summary }) => summary)).toEqual(['Moved Asha to the team Sales']);
  });

  test('gets 400 without a destination', async () => {
    const { admin } = await server.createOrganisation({ admin: ADMIN });

    await expect(admin.api.people.move({ userIds: [admin.id] })).rejects.toMatchObject({
      status: 400,
    });
  });
});

describe('the last admin', () => {
  const REMOVALS = [
    ['demote', (actor, { id }) => actor.api.people.update({ id, role: 'member' })],
    ['deactivate', (actor, { id }) => actor.api.people.deactivate({ id })],
  ];

  test.each(REMOVALS)('cannot %s themselves', async (_verb, removeAdmin) => {
    const { admin } = await server.createOrganisation({ admin: ADMIN });

    await expect(removeAdmin(admin, admin)).rejects.toMatchObject({ code: 'LAST_ADMIN' });
  });

  test('is not replaced by a deactivated admin', async () => {
    const { admin, leaver } = await server.createOrganisation({ admin: ADMIN, leaver: ADMIN });
    await admin.api.people.deactivate({ id: leaver.id });

    await expect(admin.api.people.deactivate({ id: admin.id })).rejects.toMatchObject({
      code: 'LAST_ADMIN',
    });
  });

  test.each(REMOVALS)(
    'remains when six admins %s themselves concurrently',
    async (_verb, removeAdmin) => {
      const keys = ['a', 'b', 'c', 'd', 'e', 'f'];
      const users = await server.createOrganisation(
        Object.fromEntries(keys.map((key) => [key, ADMIN])),
      );

      const results = await Promise.allSettled(
        keys.map((key) => removeAdmin(users[key], users[key])),
      );

      expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
        { reason: { code: 'LAST_ADMIN' } },
      ]);
    },
  );
});

test('an address change message is not retried after an SMS timeout', async () => {
  const sendSms = () => Promise.reject(new DOMException('Timed out', 'TimeoutError'));
  const scope = { ...server.createScope(), codeSender: { sendSms } };

  const jobRun = sendAddressChangeMessage.run(scope, {
    id: '',
    email: null,
    phone: '+447700900123',
  });

  await expect(jobRun).resolves.toBeUndefined();
});
