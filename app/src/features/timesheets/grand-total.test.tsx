import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton, renderAppAs, server } from '../../../test/render-app.tsx';

test('Timesheet adds up the people on pages that are not loaded', async () => {
  const memberKeys = Array.from({ length: 30 }, (_, index) => `member${index}`);
  const { admin, zoe } = await server.createOrganisation({
    admin: { role: 'admin' },
    ...Object.fromEntries(memberKeys.map((key) => [key, {}])),
    zoe: {},
  });
  await server.setTime('2027-01-11T08:55:00Z');
  await admin.postUpdate();
  await zoe.postUpdate();
  // A page of a year's totals holds two people.
  await renderAppAs(admin, { path: 'timesheet?of=organisation&from=2026-01-12&to=2027-01-11' });

  await pressButton('Add up everyone');

  expect(await screen.findByLabelText('Hours: 16')).toBeOnTheScreen();
});
