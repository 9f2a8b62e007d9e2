import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

/** Posts two blockers at 09:00 on 12 January, then moves the clock to 15:00. */
async function createBlockers() {
  const { member, lead, teams } = await server.createOrganisation({
    member: {},
    lead: { role: 'lead' },
  });
  await server.setTime('2027-01-12T09:00:00Z');
  const { id } = await member.postUpdate({ blockers: '- No VPN access\n- Waiting for review' });
  await server.setTime('2027-01-12T15:00:00Z');

  const listOpenBlockers = async () => (await lead.api.blockers.ofTeam({ id: teams.Core })).items;
  const editBlockers = (blockers) => member.api.updates.edit({ id, finished: 'Edited', blockers });
  const [vpn, review] = await listOpenBlockers();
  return { member, lead, vpn, review, listOpenBlockers, editBlockers };
}

test('each line creates one blocker', async () => {
  const { listOpenBlockers } = await createBlockers();
  expect((await listOpenBlockers()).map(({ text }) => text)).toEqual([
    'No VPN access',
    'Waiting for review',
  ]);
});

test('a resolved blocker stays resolved after an edit', async () => {
  const { lead, vpn, review, editBlockers, listOpenBlockers } = await createBlockers();
  await lead.api.blockers.resolve({ id: vpn.id });
  await editBlockers('No VPN access\nWaiting for review');
  expect(await listOpenBlockers()).toEqual([review]);
});

test('a reworded blocker keeps its id and age', async () => {
  const { vpn, review, editBlockers, listOpenBlockers } = await createBlockers();
  await editBlockers('Still no VPN access from home\nWaiting for review');
  expect(await listOpenBlockers()).toEqual([
    { ...vpn, text: 'Still no VPN access from home' },
    review,
  ]);
});

test('a removed line withdraws its open blocker', async () => {
  const { review, editBlockers, listOpenBlockers } = await createBlockers();
  await editBlockers('Waiting for review');
  expect(await listOpenBlockers()).toEqual([review]);
});

test('a resolved blocker can be reopened', async () => {
  const { member, vpn, review, listOpenBlockers } = await createBlockers();
  await member.api.blockers.resolve({ id: vpn.id });
  await member.api.blockers.reopen({ id: vpn.id });
  expect(await listOpenBlockers()).toEqual([vpn, review]);
});

test('typing an open blocker again on a later day creates no second record', async () => {
  const { member, vpn, review, listOpenBlockers } = await createBlockers();
  await server.setTime('2027-01-13T09:00:00Z');
  await member.postUpdate({ blockers: 'no vpn access' });
  expect(await listOpenBlockers()).toEqual([vpn, review]);
});
