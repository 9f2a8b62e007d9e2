import { expect, test } from 'vitest';
import { countStatements } from '../../../test/count-statements.ts';
import { createImportFixture } from '../../../test/people-import.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

const LINES = [
  'Name,Email,Role,Team',
  'Ada,ada@domain,Team lead,Design',
  'Sam,sam@domain,,design',
  'Kim,kim@domain,admin,CORE',
];

async function findPerson(admin, name) {
  const { items } = await admin.api.people.list({});
  return items.find((person) => person.name === name);
}

async function getTodaysShift(admin, name) {
  const { id } = await findPerson(admin, name);
  return (await server.createClient(id).api.home.get()).shift;
}

test('stores every column', async () => {
  const locations = [{ name: 'Leeds', timezone: 'Europe/London' }];
  const { admin, emailDomain, importCsv } = await createImportFixture(server, { locations });

  await importCsv([
    'Name,Email,Phone,Role,Team,Location,Employee ID,Start date',
    'Ada,Ada@domain,+44 7700 900456,admin,Core,Leeds,007,1 Feb 2027',
  ]);

  const { id } = await findPerson(admin, 'Ada');
  expect(await admin.api.people.get({ id })).toMatchObject({
    email: `ada@${emailDomain}`,
    phone: '+447700900456',
    role: 'admin',
    team: { name: 'Core' },
    location: { name: 'Leeds' },
    employeeId: '007',
    startDate: '2027-02-01',
  });
});

test('creates a missing team once, with its lead', async () => {
  const { admin, importCsv } = await createImportFixture(server);

  await importCsv(LINES);

  expect((await admin.api.teams.list()).items).toMatchObject([
    { name: 'Core', lead: { name: 'Lead' }, memberCount: 3 },
    { name: 'Design', lead: { name: 'Ada' }, memberCount: 2 },
  ]);
});

test('assigns 09:00 to 17:00 by default', async () => {
  const { admin, importCsv } = await createImportFixture(server);

  await importCsv(LINES);

  expect(await getTodaysShift(admin, 'Sam')).toEqual({ start: '09:00', end: '17:00' });
});

test('assigns the chosen shift', async () => {
  const { admin, importCsv } = await createImportFixture(server);
  const night = { start: '22:00', end: '06:00' };

  await importCsv(LINES, { shifts: JSON.stringify([{ weekday: 5, ...night }]) });

  expect(await getTodaysShift(admin, 'Sam')).toEqual(night);
});

test('rejects shifts that are not JSON', async () => {
  const { importCsv } = await createImportFixture(server);

  expect(await importCsv(LINES, { shifts: 'weekdays' })).toMatchObject({ status: 400 });
});

test('imports nothing when one row has a problem', async () => {
  const { admin, importCsv } = await createImportFixture(server);

  const response = await importCsv([...LINES, 'Max,not an address']);

  expect(response).toMatchObject({ status: 400, message: expect.stringContaining('Row 5') });
  expect((await admin.api.teams.list()).items).toMatchObject([{ name: 'Core', memberCount: 2 }]);
});

test('a repeated import adds only the new rows', async () => {
  const { importCsv } = await createImportFixture(server);
  await importCsv(LINES);

  const result = await importCsv([...LINES, 'Max,max@domain,,Design']);

  expect(result).toEqual({ addedCount: 1, skippedCount: 3, newTeamCount: 0, uninvitedCount: 0 });
});

test('a repeated import recognises a person who has only a phone number', async () => {
  const { importCsv } = await createImportFixture(server);
  await importCsv(['Name,Phone', 'Max,+44 7700 900789']);

  expect(await importCsv(['Name,Phone', 'Max,00447700900789'])).toMatchObject({ skippedCount: 1 });
});

test('two concurrent imports of one file add each person once', async () => {
  const { importCsv } = await createImportFixture(server);

  const results = await Promise.all([importCsv(LINES), importCsv(LINES)]);

  expect(results.map(({ addedCount }) => addedCount).sort()).toEqual([0, 3]);
});

test('each person gets one invitation, even when the import is repeated', async () => {
  const { emailDomain, importCsv } = await createImportFixture(server);
  await importCsv(LINES);
  await importCsv(LINES);

  await server.runJobs();

  const recipients = server.inbox.messages
    .map(({ to }) => to)
    .filter((to) => to.endsWith(emailDomain));
  expect(recipients.sort()).toEqual(['ada', 'kim', 'sam'].map((name) => `${name}@${emailDomain}`));
});

test('the audit log names the imported admins', async () => {
  const { admin, importCsv } = await createImportFixture(server);

  await importCsv(LINES);

  expect((await admin.api.audit.list({})).items).toMatchObject([
    { summary: 'Imported 3 people and created 1 team. New admins: Kim' },
  ]);
});

test('100 people in 100 new teams take as many statements as 2', async () => {
  async function countImportStatements(rowCount) {
    const { admin, importCsv } = await createImportFixture(server);
    await admin.getToken();
    const lines = Array.from(
      { length: rowCount },
      (_, index) => `P,p${index}@domain,lead,T${index}`,
    );
    return countStatements(() => importCsv([LINES[0], ...lines]));
  }

  expect(await countImportStatements(100)).toBe(await countImportStatements(2));
});

test('the template is a valid import file', async () => {
  const { admin, previewCsv } = await createImportFixture(server);

  const response = await admin.fetch('/api/people-import/template.csv');

  expect(await previewCsv([await response.text()])).toMatchObject({
    ignoredColumns: [],
    rows: [{ status: 'new' }, { status: 'new' }],
  });
});
