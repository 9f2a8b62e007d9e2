import { LIMITS } from '@standup/domain/limits';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCsvFile } from './csv-file.ts';

const readRows = (text) => readCsvFile(Buffer.from(text)).rows;

test.each([
  ['commas', 'Name,Email\nZoë Li,zoe@example.com\n'],
  ['semicolons', 'Name;Email\nZoë Li;zoe@example.com'],
  ['tabs', 'Name\tEmail\nZoë Li\tzoe@example.com'],
  ['a byte-order mark', '\ufeff"Name","Email"\n"Zoë Li","zoe@example.com"'],
  ['mixed line endings', 'Staff\rName,Email\r\nZoë Li,zoe@example.com\n'],
  ['a separator directive', 'sep=;\nName;Email\nZoë Li;zoe@example.com'],
  ['a title with other separators', 'Staff, by team, 2027\n\nName;Email\nZoë Li;zoe@example.com'],
  ['a title that names a field', 'Department,All\nName,Email\nZoë Li,zoe@example.com'],
  ['empty rows and columns', ',,\n,Name,Email,\n,,,\n,Zoë Li,zoe@example.com,,,\n \n'],
  ['other header names and order', 'WORK E-MAIL *,full_name\nzoe@example.com,Zoë Li'],
  ['a hint in a header', 'Name (required),Email\nZoë Li,zoe@example.com'],
  ['several e-mail columns', 'Name,Email,Work email\nZoë Li,home@example.com,zoe@example.com'],
  ['padded cells', 'Name , Email\n Zoë\u00a0 Li , "zoe@example.com"'],
  ['NUL padding', 'Name,Email\nZoë Li\0\0,zoe@example.com'],
  ['a ruled line', 'Name,Email\n----,----\nZoë Li,zoe@example.com'],
  ['full-width characters', 'Name,Email\nZoë Li,ｚｏｅ＠example.com'],
  ['decomposed accents', 'Name,Email\nZoe\u0308 Li,zoe@example.com'],
  ['a repeated header', 'Name,Email\nZoë Li,zoe@example.com\n\ufeffName,Email'],
])('reads a file with %s', (_description, text) => {
  expect(readRows(text)).toMatchObject([
    { cells: { name: 'Zoë Li', email: 'zoe@example.com' }, hasExtraCells: false },
  ]);
});

test('numbers rows as a spreadsheet does', () => {
  const rows = readRows('Staff\nName,Email\n"Two\nlines",a@example.com\n\nSam,b@example.com');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
});

test("removes a spreadsheet's text markers", () => {
  const [{ cells }] = readRows(`Name,Phone,Employee ID\nSam,'+447700900123,="007"`);

  expect(cells).toMatchObject({ phone: '+447700900123', employeeId: '007' });
});

test.each([
  ['Windows-1252', Buffer.from('Name,Email\nZoë Li,zoe@example.com', 'latin1'), /CSV UTF-8/],
  ['UTF-16', Buffer.from('\ufeffName,Email\nSam,sam@example.com', 'utf16le'), /CSV UTF-8/],
  ['no content', '\n', /is empty/],
  ['no header', 'Sam,sam@example.com', /No header row/],
  ['no name column', 'Email\nsam@example.com', /no name column/],
  ['no address column', 'Name,Team\nSam,Core', /no Email or Phone column/],
  ['a duplicate column', 'Name,Email,E-mail\nSam,a@example.com,b@example.com', /two columns/],
  ['no data rows', 'Name,Email\n', /no people/],
  ['an unclosed quote', 'Name,Email\n"Sam,a@example.com\nAda,b@example.com', /Row 2 .* quotation/],
])('rejects a file with %s', (_description, content, expectedMessage) => {
  expect(() => readRows(content)).toThrow(expectedMessage);
});

test('accepts as many rows as the limit', () => {
  const text = `Name,Email\n${'Sam,\n'.repeat(LIMITS.importRows)}`;

  expect(readRows(text).length).toBe(LIMITS.importRows);
});

test('rejects one row over the limit', () => {
  const text = `Name,Email\n${'Sam,\n'.repeat(LIMITS.importRows + 1)}`;

  expect(() => readRows(text)).toThrow('limit of 20,000 rows');
});

test('reads back any names that a CSV writer quotes', () => {
  const anyName = fc.stringMatching(/^[A-Z][a-z,;"'|é李]{0,12}[a-z]$/);
  const anyDelimiter = fc.constantFrom(',', ';', '\t');
  fc.assert(
    fc.property(fc.array(anyName, { minLength: 1 }), anyDelimiter, (names, delimiter) => {
      const records = [['Name', 'Email'], ...names.map((name) => [name, 'a@example.com'])];
      const rows = readRows(stringify(records, { delimiter }));
      expect(rows.map(({ cells }) => cells.name)).toEqual(names);
    }),
  );
});
