import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, renderAppAs, server } from '../../../test/render-app.tsx';

/** Creates 51 teams. The last one, Zeta, is on the second page. */
async function createTeams() {
  const { grace } = await server.createOrganisation({ grace: { role: 'admin', team: null } });
  for (let index = 0; index < 50; index++) await grace.api.teams.create({ name: `Team ${index}` });
  const lastTeam = await grace.api.teams.create({ name: 'Zeta' });
  return { admin: grace, lastTeam };
}

test('Teams finds a team beyond the first page', async () => {
  const { admin } = await createTeams();
  await renderAppAs(admin, { path: 'admin/teams' });

  await fillField('Search', 'zeta');

  expect(await screen.findByText('Zeta')).toBeOnTheScreen();
});

test('a link opens a team beyond the first page', async () => {
  const { admin, lastTeam } = await createTeams();

  await renderAppAs(admin, { path: `admin/teams?team=${lastTeam.id}` });

  expect(await screen.findByText('Zeta')).toBeOnTheScreen();
});

test('the team picker selects a team from the second page', async () => {
  const { admin } = await createTeams();
  await renderAppAs(admin, { path: 'admin/shifts' });

  fireEvent.press(await screen.findByLabelText('Team: Choose'));
  fireEvent.press(await screen.findByText('Show more'));
  fireEvent.press(await screen.findByText('Zeta'));

  expect(await screen.findByLabelText('Team: Zeta')).toBeOnTheScreen();
});
