import { contract } from '@standup/contract';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../../test/suite-server.ts';

const server = await startSuiteServer();

/** Fills every nested object of Home and of the board. */
async function createTeam() {
  const { lead, member, teams } = await server.createOrganisation({
    lead: { role: 'lead' },
    member: {},
  });
  await server.setTime('2027-01-12T09:20:00Z');
  const dates = { from: '2027-01-12', to: '2027-01-12' };
  await member.api.leave.enter({ ...dates, userId: member.id, kind: 'annual', part: 'afternoon' });
  await member.postUpdate({ next: 'Write tests', blockers: 'No VPN', queuedMs: 600_000 });
  return { lead, member, teamId: teams.Core };
}

function parseOutput(route, response) {
  return v.parse(route['~orpc'].outputSchema, response);
}

test('Home has exactly the fields of its output schema', async () => {
  const { member } = await createTeam();
  const response = await member.api.home.get();
  expect(response).toEqual(parseOutput(contract.home.get, response));
});

test('the board has exactly the fields of its output schema', async () => {
  const { lead, teamId } = await createTeam();
  const response = await lead.api.board.get({ id: teamId });
  expect(response).toEqual(parseOutput(contract.board.get, response));
});
