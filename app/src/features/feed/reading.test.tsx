import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, renderAppAs, server } from '../../../test/render-app.tsx';

/** Creates a team in which Asha has posted on time and Bruno is overdue. */
async function createTeam() {
  const { lead, asha } = await server.createOrganisation({
    lead: { role: 'lead' },
    asha: {},
    bruno: {},
  });
  await server.setTime('2027-01-12T09:10:00Z');
  const update = await asha.postUpdate({
    finished: 'Shipped the importer',
    next: 'Write the migration',
    blockers: 'No VPN',
  });
  await server.setTime('2027-01-12T10:00:00Z');
  return { lead, asha, updatePath: `updates/${update.id}` };
}

test('the board counts who has posted', async () => {
  const { lead } = await createTeam();
  await renderAppAs(lead, { path: 'team' });

  expect(await screen.findByText('1 of 2 posted')).toBeOnTheScreen();
});

test('the board nudges an overdue member', async () => {
  const { lead } = await createTeam();
  await renderAppAs(lead, { path: 'team' });

  await pressButton('Nudge Bruno');

  expect(await screen.findByText('Nudge sent')).toBeOnTheScreen();
});

test('resolving the last blocker empties the Blockers screen', async () => {
  const { lead } = await createTeam();
  await renderAppAs(lead, { path: 'blockers' });

  await pressButton('Resolve: No VPN');

  expect(await screen.findByText('No open blockers')).toBeOnTheScreen();
});

test('the update detail marks the update read', async () => {
  const { lead, updatePath } = await createTeam();
  await renderAppAs(lead, { path: updatePath });

  await pressButton('Mark read');

  expect(await screen.findByText('Read')).toBeOnTheScreen();
});

test('the update detail adds a comment', async () => {
  const { lead, updatePath } = await createTeam();
  await renderAppAs(lead, { path: updatePath });

  await fillField('Add a comment', 'Nice work');
  await pressButton('Send comment');

  expect(await screen.findByText('Nice work')).toBeOnTheScreen();
});

test('the feed marks an update read', async () => {
  const { lead } = await createTeam();
  await renderAppAs(lead, { path: 'feed' });

  await pressButton('Mark read');

  expect(await screen.findByText('Read')).toBeOnTheScreen();
});

test('search shows the matching line', async () => {
  const { lead } = await createTeam();
  await renderAppAs(lead, { path: 'search' });

  await fillField('Search updates', 'migr');

  expect(await screen.findByText('Write the migration')).toBeOnTheScreen();
});

test('team settings turn sharing on', async () => {
  const { lead } = await createTeam();
  await renderAppAs(lead, { path: 'team/settings' });

  fireEvent.press(await screen.findByRole('switch', { name: /Share updates/ }));

  expect(
    await screen.findByRole('switch', { name: /Share updates/, checked: true }),
  ).toBeOnTheScreen();
});

test('Compose adds a focus item marked done to Finished', async () => {
  const { asha } = await createTeam();
  await server.setTime('2027-01-13T09:10:00Z');
  await renderAppAs(asha, { path: 'compose' });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Done' }));
  await pressButton('Add to Finished: Write the migration');

  expect(await screen.findByLabelText('Finished')).toHaveDisplayValue('Write the migration');
});

test("the next day's draft has no Post button", async () => {
  const { asha, updatePath } = await createTeam();
  await renderAppAs(asha, { path: updatePath });

  await pressButton('Draft your next update');

  expect(await screen.findByRole('button', { name: 'Keep draft' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Post' })).toBeNull();
});
