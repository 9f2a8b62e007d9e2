import { expect, test } from 'vitest';
import { ROUTES, sendRouteRequest } from '../routes.ts';
import { startSuiteServer } from '../suite-server.ts';
import { ACCESS_RULES } from './access-rules.ts';
import { ANYONE, createAccessFixture, PRIVATE_WORD } from './fixture.ts';

const server = await startSuiteServer();

function getExpectedStatuses(callerKey, allowed) {
  if (allowed.includes(callerKey)) return [200];
  return callerKey === 'anonymous' ? [401] : [403, 404];
}

test('the access rules name exactly the routes of the contract', () => {
  expect(Object.keys(ACCESS_RULES).sort()).toEqual(ROUTES.map(({ name }) => name).sort());
});

test.each(ROUTES)('$name serves only the callers that its rule allows', async (route) => {
  const { allowed, getInput } = ACCESS_RULES[route.name];
  const fixture = await createAccessFixture(server);
  const denied = ANYONE.filter((callerKey) => !allowed.includes(callerKey));

  // Denied callers go first, while the record is still unchanged.
  for (const callerKey of [...denied, ...allowed]) {
    const caller = fixture[callerKey];
    const input = (await getInput?.(fixture, caller ?? fixture.owner)) ?? {};
    const response = await sendRouteRequest(server.url, route, input, await caller?.getToken());
    const body = await response.text();

    expect(response.status, `${callerKey} got ${body}`).toBeOneOf(
      getExpectedStatuses(callerKey, allowed),
    );
    if (!['owner', 'lead'].includes(callerKey)) expect(body, callerKey).not.toContain(PRIVATE_WORD);
    if (callerKey === 'otherAdmin') expect(body, callerKey).not.toContain(fixture.owner.id);
  }
});
