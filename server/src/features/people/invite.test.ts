import { expect, test } from 'vitest';
import {
  ADMIN,
  createEmail,
  createWeekdayShifts,
  getFieldErrors,
  getRecentStatuses,
} from '../../../test/administration.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

function sendInvite(admin, fields = {}) {
  return admin.api.people.invite({ name: 'Asha Rao', email: createEmail(), ...fields });
}

test('an invitee gets Monday to Friday 09:00-17:00 by default', async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });

  expect((await sendInvite(admin)).shifts).toEqual(createWeekdayShifts('09:00', '17:00'));
});

test("the start date defaults to today in the invitee's time zone", async () => {
  const { admin, locations } = await server.createOrganisation(
    { admin: ADMIN },
    {
      createdAt: '2027-01-08T12:00:00Z',
      locations: [{ name: 'Auckland', timezone: 'Pacific/Auckland' }],
    },
  );

  expect((await sendInvite(admin, { locationId: locations.Auckland })).startDate).toBe(
    '2027-01-09',
  );
});

test('an invitee is sent an invitation', async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });

  const { email } = await sendInvite(admin);
  await server.runJobs();

  expect(server.inbox.messages.filter(({ to }) => to === email)).toHaveLength(1);
});

test('an earlier start date records no absence up to the date of the invitation', async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  await server.setTime('2027-01-13T15:00:00Z');
  const { id } = await sendInvite(admin, { startDate: '2020-03-02' });

  await server.setTime('2027-01-15T08:00:00Z');

  expect(await getRecentStatuses(server.createClient(id))).toMatchObject({
    '2027-01-12': 'off',
    '2027-01-13': 'off',
    '2027-01-14': 'absent',
  });
});

test('an invitee with the role lead leads their team', async () => {
  const { admin, teams } = await server.createOrganisation({ admin: ADMIN, member: {} });

  const invitee = await sendInvite(admin, { role: 'lead', teamId: teams.Core });

  expect(invitee.ledTeams).toEqual([{ id: teams.Core, name: 'Core' }]);
});

test("a national phone number is read in the organisation's holiday country", async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN }, { holidayCountry: 'GB' });

  expect((await sendInvite(admin, { email: '', phone: '07700 900111' })).phone).toBe(
    '+447700900111',
  );
});

test('an e-mail address is unique on the server in any letter case', async () => {
  const { member } = await server.createOrganisation({ member: {} });
  const { admin } = await server.createOrganisation({ admin: ADMIN });

  expect(await getFieldErrors(sendInvite(admin, { email: member.email.toUpperCase() }))).toEqual({
    email: 'Another account already uses this email address',
  });
});

test('a phone number is unique on the server in any usual spelling', async () => {
  await server.createOrganisation({ member: { phone: '+447700900222' } });
  const { admin } = await server.createOrganisation({ admin: ADMIN });

  expect(await getFieldErrors(sendInvite(admin, { phone: '0044 (0)7700-900222' }))).toEqual({
    phone: 'Another account already uses this phone number',
  });
});

test('an employee id is unique in an organisation', async () => {
  const { admin } = await server.createOrganisation({ admin: { ...ADMIN, employeeId: 'E1' } });

  expect(await getFieldErrors(sendInvite(admin, { employeeId: 'E1' }))).toHaveProperty(
    'employeeId',
  );
});

test.each([
  ['a blank name', { name: ' ' }, 'name'],
  ['a NUL byte', { name: 'A\0' }, 'name'],
  ['no address', { email: '' }, 'email'],
  ['two e-mail addresses', { email: 'a@example.com,b@example.com' }, 'email'],
  ['a national phone number and no country', { phone: '07700 900333' }, 'phone'],
  ['an impossible start date', { startDate: '2027-02-30' }, 'startDate'],
  ['the role lead and no team', { role: 'lead' }, 'teamId'],
])('an invitation with %s is rejected and creates no account', async (_label, fields, field) => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });

  expect(await getFieldErrors(sendInvite(admin, fields))).toHaveProperty(field);
  expect((await admin.api.people.list({})).items).toHaveLength(1);
});

test("an invitation to another organisation's team gets 404", async () => {
  const { teams } = await server.createOrganisation({ member: {} });
  const { admin } = await server.createOrganisation({ admin: ADMIN });

  await expect(sendInvite(admin, { teamId: teams.Core })).rejects.toMatchObject({ status: 404 });
});
