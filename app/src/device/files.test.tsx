import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './files.ts';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_TEXT = 'Name\r\nChloé\r\n';

/** Returns the file that the share sheet was given. */
async function shareCsv() {
  const bytes = new TextEncoder().encode(CSV_TEXT);
  await files.share({ name: 'timesheet.csv', mimeType: 'text/csv', bytes });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

async function pickCsv() {
  const copy = new File(Paths.cache, 'picked.csv');
  copy.write(CSV_TEXT);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ name: 'people.csv', uri: copy.uri }] });
  return { copy, pickedFile: await files.pick() };
}

test('the share sheet gets a file with the given bytes', async () => {
  const sharedFile = await shareCsv();

  expect(await sharedFile.text()).toBe(CSV_TEXT);
});

test('deleteSharedCopies deletes a shared file', async () => {
  const sharedFile = await shareCsv();

  files.deleteSharedCopies();

  expect(sharedFile.exists).toBe(false);
});

test('a picked file is read whole', async () => {
  const { pickedFile } = await pickCsv();

  expect(new TextDecoder().decode(await pickedFile.read())).toBe(CSV_TEXT);
});

test("reading a picked file deletes the picker's copy", async () => {
  const { copy, pickedFile } = await pickCsv();

  await pickedFile.read();

  expect(copy.exists).toBe(false);
});

test('a cancelled pick gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pick()).toBeNull();
});
