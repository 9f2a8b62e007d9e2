import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fake-device.ts';
import { fillField, pressButton, renderAppAs, server } from '../../../test/render-app.tsx';

async function renderHomeBeforeDeadline() {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-11T09:20:00Z');
  await renderAppAs(member);
}

test("Home shows today's shift", async () => {
  await renderHomeBeforeDeadline();

  expect(await screen.findByText('09:00 – 17:00')).toBeOnTheScreen();
});

test('Home tells a new member how to add focus items', async () => {
  await renderHomeBeforeDeadline();

  expect(
    await screen.findByText("No focus items yet – add them in today's update."),
  ).toBeOnTheScreen();
});

test('posting from Compose returns to Home with the XP gained', async () => {
  await renderHomeBeforeDeadline();

  await pressButton("Today's update");
  await fillField('Finished', 'Shipped the importer');
  await pressButton('Post');

  expect(await screen.findByText('+10 XP')).toBeOnTheScreen();
});

test('Compose shows a field error for an empty update', async () => {
  await renderHomeBeforeDeadline();

  await pressButton("Today's update");
  await pressButton('Post');

  expect(await screen.findByText('Fill in Finished or Next')).toBeOnTheScreen();
});

test("on a day off, Home opens the next working day's draft", async () => {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-10T19:00:00Z');
  await renderAppAs(member);

  await pressButton('Draft your next update');

  expect(await screen.findByText('Monday 11 January')).toBeOnTheScreen();
});

test('a failed post does not claim to be copied when the clipboard is denied', async () => {
  const { member, colleague } = await server.createOrganisation({ member: {}, colleague: {} });
  // The server rejects a post that reuses the id of another user's.
  const { id: usedId } = await colleague.postUpdate();
  const device = createFakeDevice({ copyText: async () => false, newId: () => usedId });
  await renderAppAs(member, { device, path: 'compose' });
  await fillField('Finished', 'Shipped the importer');
  await pressButton('Post');

  await pressButton('Copy text');

  expect(await screen.findByText(/^Not copied/)).toBeOnTheScreen();
});
