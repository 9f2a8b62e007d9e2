import { expect, test } from 'vitest';
import { countStatements } from './count-statements.ts';
import { startSuiteServer } from './suite-server.ts';

const server = await startSuiteServer();

/** Counts each route's statements in a team of `size` members whose updates have `size` lines per field. */
async function countStatementsByRoute(size) {
  const keys = Array.from({ length: size }, (_, index) => `member${index}`);
  const organisation = await server.createOrganisation({
    lead: { role: 'lead' },
    ...Object.fromEntries(keys.map((key) => [key, {}])),
  });
  const { lead, teams } = organisation;
  const fields = { next: keys.join('\n'), blockers: keys.join('\n') };
  await server.setTime('2027-01-12T09:00:00Z');
  for (const key of keys) await organisation[key].postUpdate(fields);
  await lead.getToken();

  return {
    post: await countStatements(() => lead.postUpdate(fields)),
    home: await countStatements(() => lead.api.home.get()),
    board: await countStatements(() => lead.api.board.get({ id: teams.Core })),
  };
}

const smallCounts = await countStatementsByRoute(1);
const largeCounts = await countStatementsByRoute(40);

test.each(['post', 'home', 'board'])(
  '%s takes the same number of statements at any size',
  (route) => {
    expect(smallCounts[route]).toBeGreaterThan(0);
    expect(largeCounts[route]).toBe(smallCounts[route]);
  },
);
