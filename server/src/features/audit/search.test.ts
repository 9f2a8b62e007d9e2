import { expect, test } from 'vitest';
import { ADMIN } from '../../../test/administration.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

test.each([
  ['Li', ['Data-Link', 'Lisbon']],
  ['liv', ['Delivery']],
  ['京支', ['東京支社']],
])('a search for %s finds the entries about %j', async (search, expectedNames) => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  for (const name of ['Lisbon', 'Data-Link', 'Delivery', '東京支社']) {
    await admin.api.teams.create({ name });
  }

  const { items } = await admin.api.audit.list({ search });

  expect(items.map(({ summary }) => summary)).toEqual(
    expectedNames.map((name) => `Created the team ${name}`),
  );
});
