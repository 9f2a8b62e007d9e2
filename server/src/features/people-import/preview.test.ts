import { expect, test } from 'vitest';
import { createImportFixture } from '../../../test/people-import.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();
// A preview writes nothing, so the tests share one organisation.
const { previewCsv } = await createImportFixture(server, {
  holidayCountry: 'GB',
  locations: [{ name: 'New York', timezone: 'America/New_York', holidayCountry: 'US' }],
});

const HEADER = 'Name,Email,Role,Team,Location,Employee ID';

test.each(
  [
    [',sam@domain', 'The name is missing'],
    [`${'x'.repeat(201)},sam@domain`, 'Name: Use at most 200 characters'],
    ['S\u001bm,sam@domain', 'Name: Remove the characters that are not text'],
    ['Sam', 'Add an email address or a phone number'],
    ['Sam,sam.example.com', '“sam.example.com” is not an email address'],
    ['Sam,ADA@domain', 'Row 2 has the same email address'],
    ['Sam,sam@domain,boss', '“boss” is not a role'],
    ['Sam,sam@domain,lead', 'A lead needs a team'],
    ['Sam,sam@domain,lead,Core', 'Core is led by Lead'],
    ['Sam,sam@domain,lead,Design', 'Design is led by Ada in row 2'],
    ['Sam,sam@domain,,,Paris', 'There is no location named “Paris”'],
    ['Sam,sam@domain,,,,E1', 'This employee ID belongs to Admin'],
    ['Sam,sam@domain,,,,E2', 'Row 2 has the same employee ID'],
    ['Sam,sam@domain,,,,,extra', 'This row has more cells than the header'],
  ].map(([line, message]) => ({ line, message })),
)('reports $message', async ({ line, message }) => {
  const { rows } = await previewCsv([HEADER, 'Ada,ada@domain,lead,Design,,E2', line]);

  expect(rows).toMatchObject([
    { status: 'new' },
    { rowNumber: 3, status: 'problem', messages: [expect.stringContaining(message)] },
  ]);
});

test('lists each missing location once', async () => {
  const { missingLocations } = await previewCsv([
    'Name,Email,Office',
    'Ada,ada@domain,Paris',
    'Sam,sam@domain,PARIS',
    'Kim,kim@domain,new york',
  ]);

  expect(missingLocations).toEqual(['Paris']);
});

test('does not name the holder of an address in another organisation', async () => {
  const { outsider } = await server.createOrganisation({ outsider: {} });

  const { rows } = await previewCsv([HEADER, `Sam,${outsider.email}`]);

  expect(rows[0].messages).toEqual([
    'This email address belongs to another account on this server. Use a different one.',
  ]);
});

test.each([
  ['an existing account', 'Someone,LEAD@domain,Active'],
  ['a former employee', 'Sam,sam@domain,Terminated'],
  ['a total', 'Total: 1,,'],
])('skips %s', async (_description, line) => {
  const { rows } = await previewCsv(['Name,Email,Status', line]);

  expect(rows[0].status).toBe('skipped');
});

test.each([
  ['First name,Last name', 'Ada,Lovelace'],
  ['Surname,Name', 'Lovelace,Ada'],
  ['Name,Surname', 'Ada Lovelace,Lovelace'],
  ['Vorname,Name', 'Ada,Lovelace'],
  ['Display name,Given name,Family name', 'Ada Lovelace,Augusta,King'],
])('builds the name from %s', async (header, cells) => {
  const { rows } = await previewCsv([`${header},Email`, `${cells},ada@domain`]);

  expect(rows[0].name).toBe('Ada Lovelace');
});

test('ignores unknown columns and a Role column of job titles', async () => {
  const preview = await previewCsv(['Name,Email,Role,Salary', 'Ada,ada@domain,Engineer,1']);

  expect(preview).toMatchObject({ ignoredColumns: ['Role', 'Salary'], rows: [{ status: 'new' }] });
});

test("reads a national phone number in the country of the person's location", async () => {
  const lines = ['Name,Mobile,Office', 'Ada,07700 900123,', 'Sam,(202) 555-0142,new york'];

  const { rows } = await previewCsv(lines);

  expect(rows.map(({ phone }) => phone)).toEqual(['+447700900123', '+12025550142']);
});

test('reads a national phone number in the chosen country', async () => {
  const { rows } = await previewCsv(['Name,Mobile', 'Sam,202 555 0142'], { phoneCountry: 'US' });

  expect(rows[0].phone).toBe('+12025550142');
});

const AMBIGUOUS_DATE_LINES = ['Name,Email,Hire date', 'Ada,ada@domain,01/02/2027'];

test('asks for the date order when no date shows it', async () => {
  expect(await previewCsv(AMBIGUOUS_DATE_LINES)).toMatchObject({
    usesDateOrder: true,
    rows: [{ status: 'problem' }],
  });
});

test('uses the chosen date order', async () => {
  const { rows } = await previewCsv(AMBIGUOUS_DATE_LINES, { dateOrder: 'month-first' });

  expect(rows[0].startDate).toBe('2027-01-02');
});

test('infers the date order from another row', async () => {
  const { rows } = await previewCsv([...AMBIGUOUS_DATE_LINES, 'Sam,sam@domain,25/02/2027']);

  expect(rows[0].startDate).toBe('2027-02-01');
});

test('infers no date order from rows that contradict each other', async () => {
  const otherLines = ['Sam,sam@domain,25/02/2027', 'Kim,kim@domain,02/25/2027'];

  const { rows } = await previewCsv([...AMBIGUOUS_DATE_LINES, ...otherLines]);

  expect(rows[0].status).toBe('problem');
});

test('rejects an empty upload with an explanation', async () => {
  expect(await previewCsv([])).toMatchObject({ status: 400, code: 'UNREADABLE_FILE' });
});
