import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderAppAs, server } from '../../../test/render-app.tsx';

async function renderAsAdmin(path, options = {}) {
  const { admin } = await server.createOrganisation({ admin: { role: 'admin' } }, options);
  return renderAppAs(admin, { path });
}

async function pickFile(device, text, size = text.length) {
  const read = async () => new TextEncoder().encode(text);
  device.files.pick = async () => ({ name: 'people.csv', size, read });
  const button = await screen.findByRole('button', { name: 'Choose a file' });
  await act(async () => fireEvent.press(button));
}

test('Holidays marks a public holiday as not observed', async () => {
  await renderAsAdmin('admin/holidays', { holidayCountry: 'GB', holidayRegion: 'ENG' });

  await pressButton(/Easter Monday/);
  await pressButton('Mark as not observed');

  expect(await screen.findByText('Not observed')).toBeOnTheScreen();
});

test('a new holiday needs a date', async () => {
  await renderAsAdmin('admin/holidays');

  await pressButton('Add holiday');
  await pressButton('Save');

  expect(await screen.findByText('Choose a date')).toBeOnTheScreen();
});

test('a monthly pattern adds its working Saturdays', async () => {
  await renderAsAdmin('admin/saturdays');

  await pressButton('Add working Saturdays');
  fireEvent.press(await screen.findByRole('radio', { name: 'Monthly' }));
  await pressButton('Add 11 Saturdays');

  expect(await screen.findByText(/^11 working Saturdays added/)).toBeOnTheScreen();
});

test('the import template goes to the share sheet', async () => {
  const device = await renderAsAdmin('admin/import');

  await pressButton('Download the template');

  await waitFor(() => expect(device.sharedFiles).toMatchObject([{ name: 'people-template.csv' }]));
});

test('a picked file is previewed and imported', async () => {
  const device = await renderAsAdmin('admin/import');

  await pickFile(device, 'Name,Email\nAda Lovelace,ada@example.com');
  await pressButton('Import and invite 1 person');

  expect(await screen.findByText('1 person was added')).toBeOnTheScreen();
});

test('a picked file over the size limit is rejected on the device', async () => {
  const device = await renderAsAdmin('admin/import');

  await pickFile(device, '', 6 * 1024 ** 2);

  expect(await screen.findByText(/over the limit of 5 MB/)).toBeOnTheScreen();
});
