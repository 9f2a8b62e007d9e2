import { contract } from '@standup/contract';
import { expect, test } from 'vitest';
import { serverForFile } from '../server-for-file.ts';
import { type AccessRules, ANYONE, buildWorld, PRIVATE_WORD } from './world.ts';

const server = await serverForFile();

const rules: AccessRules = Object.assign(
  {},
  ...Object.values(import.meta.glob('./rules/*.ts', { eager: true, import: 'rules' })),
);
const routes = Object.entries(contract).flatMap(([feature, procedures]) =>
  Object.entries(procedures).map(([name, procedure]) => ({
    name: `${feature}.${name}`,
    ...procedure['~orpc'].route,
  })),
);

function send({ method, path }, { bytes, ...input }, token) {
  const url = new URL(
    path.replace(/\{(\w+)\}/g, (_, name) => input[name]),
    server.url,
  );
  if (method === 'GET' || bytes) url.search = new URLSearchParams(input).toString();
  return fetch(url, {
    method,
    body: method === 'GET' ? undefined : (bytes ?? JSON.stringify(input)),
    headers: {
      'content-type': bytes ? 'application/octet-stream' : 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
}

test('every route in the contract has an access rule, and every rule a route', () => {
  expect(Object.keys(rules).sort()).toEqual(routes.map(({ name }) => name).sort());
});

test.each(routes)('$name answers only those whom its rule allows', async (route) => {
  const { allowed, input } = rules[route.name];
  const world = await buildWorld(server);

  // The refused go first, while the record that they must not reach is still untouched.
  for (const who of [...ANYONE.filter((name) => !allowed.includes(name)), ...allowed]) {
    const caller = world[who];
    const response = await send(
      route,
      (await input?.(world, caller ?? world.owner)) ?? {},
      await caller?.token(),
    );
    const body = await response.text();

    const refusals = who === 'stranger' ? [401] : [403, 404];
    expect(response.status, `${who} got ${body}`).toBeOneOf(
      allowed.includes(who) ? [200] : refusals,
    );
    if (who !== 'owner' && who !== 'lead') expect(body, who).not.toContain(PRIVATE_WORD);
    if (who === 'otherAdmin') expect(body, who).not.toContain(world.owner.id);
  }
});
