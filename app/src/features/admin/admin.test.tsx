import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { fillField, pressButton, renderAppAs, server } from '../../../test/render-app.tsx';

async function renderAsAdmin(path) {
  const organisation = await server.createOrganisation(
    { grace: { role: 'admin', team: null }, asha: { location: 'Paris' } },
    { locations: [{ name: 'Paris', timezone: 'Europe/Paris' }] },
  );
  await organisation.grace.api.teams.create({ name: 'Sales' });
  await renderAppAs(organisation.grace, { path });
}

test('Admin flags a team with no lead', async () => {
  await renderAsAdmin('admin');

  expect(await screen.findByText('1 team has no lead')).toBeOnTheScreen();
});

test('Organisation rejects a cutoff over the limit', async () => {
  await renderAsAdmin('admin/organisation');

  await fillField('On-time cutoff, in minutes', '721');
  await pressButton('Save');

  expect(await screen.findByText('Enter a whole number from 0 to 720')).toBeOnTheScreen();
});

test('People lists a new invitee', async () => {
  await renderAsAdmin('admin/people');

  await pressButton('Invite');
  await fillField('Name', 'Bruno Costa');
  await fillField('Work email', 'bruno@example.com');
  await pressButton('Send invitation');

  expect(await screen.findByText('Bruno Costa')).toBeOnTheScreen();
});

test("a person's detail shows an edited employee id", async () => {
  await renderAsAdmin('admin/people');

  fireEvent.press(await screen.findByText('Asha'));
  await pressButton('Edit');
  await fillField('Employee ID', 'E42');
  await pressButton('Save');

  expect(await screen.findByText('E42')).toBeOnTheScreen();
});

test('a long press in People starts a selection', async () => {
  await renderAsAdmin('admin/people');

  fireEvent(await screen.findByText('Asha'), 'longPress');

  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});

test('Teams deletes an unused team after confirmation', async () => {
  await renderAsAdmin('admin/teams');

  fireEvent.press(await screen.findByText('Sales'));
  await pressButton('Delete');
  fireEvent.press(screen.getAllByText('Delete').at(-1));

  expect(await screen.findByText('Sales deleted.')).toBeOnTheScreen();
});

test("Locations lists a location's members", async () => {
  await renderAsAdmin('admin/locations');

  fireEvent.press(await screen.findByText('Paris'));

  expect(await screen.findByText('Asha')).toBeOnTheScreen();
});

test("Shifts replaces everyone's shift after confirmation", async () => {
  await renderAsAdmin('admin/shifts');

  fireEvent.press(await screen.findByText('Everyone'));
  await pressButton('Set shift');
  await pressButton('Replace shifts');

  expect(await screen.findByText(/^Shift saved for 2 people/)).toBeOnTheScreen();
});

test('Audit log lists an admin action', async () => {
  await renderAsAdmin('admin/audit');

  expect(await screen.findByText('Created the team Sales')).toBeOnTheScreen();
});

test("an invitee's setup link is no nested Modal on iOS", async () => {
  const codeSender = jest.replaceProperty(server.services, 'codeSender', {});
  await renderAsAdmin('admin/people/invite');
  await fillField('Name', 'Chen Wei');
  await fillField('Work email', 'chen@example.com');

  await pressButton('Send invitation');
  await screen.findByText('Issue a setup link for Chen Wei?');
  codeSender.restore();

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});
