import { toJsonSchema } from '@valibot/to-json-schema';
import { expect, test } from 'vitest';
import { ACCESS_RULES } from './access/access-rules.ts';
import { createAccessFixture } from './access/fixture.ts';
import { ROUTES, sendRouteRequest } from './routes.ts';
import { startSuiteServer } from './suite-server.ts';

const server = await startSuiteServer();

const INVALID_VALUES = {
  string: [
    '',
    'a\0b',
    'a\ud800',
    '2027-02-30',
    '1900-01-01',
    '2199-12-31',
    "'\\%_",
    'x'.repeat(3000),
  ],
  number: [-1, 0.5, 2 ** 31, 1e300],
  other: [null, [[{}]]],
};

/** Lists invalid replacements for `value`, which `schema` describes: one changed leaf in each. */
function listMutations(schema, value) {
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) return variants.flatMap((variant) => listMutations(variant, value));
  if (schema.properties) {
    return Object.entries(schema.properties).flatMap(([key, propertySchema]) =>
      listMutations(propertySchema, value?.[key]).map((mutation) => ({
        ...value,
        [key]: mutation,
      })),
    );
  }
  if (schema.items)
    return [
      [],
      [value?.[0], value?.[0]],
      ...listMutations(schema.items, value?.[0]).map((item) => [item]),
    ];
  if (schema.enum || schema.format === 'uuid') return ['a\0b'];
  if (schema.type === 'string') return INVALID_VALUES.string;
  if (schema.type === 'number' || schema.type === 'integer') return INVALID_VALUES.number;
  return INVALID_VALUES.other;
}

test.each(ROUTES)('$name never returns 500 for a malformed field', async (route) => {
  const { allowed, getInput } = ACCESS_RULES[route.name];
  const fixture = await createAccessFixture(server);
  const caller = fixture[allowed[0]] ?? fixture.owner;
  const validInput = (await getInput?.(fixture, caller)) ?? {};
  const schema = toJsonSchema(route.inputSchema, { typeMode: 'input', errorMode: 'ignore' });

  for (const mutation of [...listMutations(schema, validInput), {}]) {
    const input = { ...mutation, bytes: validInput.bytes };
    const response = await sendRouteRequest(server.url, route, input, await caller.getToken());
    await response.arrayBuffer();
    expect.soft(response.status, JSON.stringify(mutation).slice(0, 300)).not.toBe(500);
  }
});

const MALFORMED_BODIES = {
  'truncated JSON': '{"id":',
  'a JSON null': 'null',
  'invalid UTF-8': Buffer.from([0x7b, 0x22, 0xff, 0xfe, 0x22, 0x3a, 0x31, 0x7d]),
  'deep nesting': `{"id":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
  'a prototype key': '{"__proto__":{"role":"admin"}}',
};

test.each(Object.keys(MALFORMED_BODIES))(
  'no route returns 500 for a body with %s',
  async (label) => {
    const { admin } = await server.createOrganisation({ admin: { role: 'admin' } });

    for (const { name, method, path } of ROUTES.filter((route) => route.method !== 'GET')) {
      // A new session for each route, because some routes end the caller's.
      const response = await server
        .createClient(admin.id)
        .fetch(path.replace(/\{\w+\}/g, admin.id), {
          method,
          body: MALFORMED_BODIES[label],
          headers: { 'content-type': 'application/json' },
        });
      await response.arrayBuffer();
      expect.soft(response.status, name).not.toBe(500);
    }
  },
);

test('an oversize body gets 413 with the limit', async () => {
  const { member } = await server.createOrganisation({ member: {} });

  const error = await member
    .postUpdate({ finished: 'x'.repeat(2 * 1024 ** 2) })
    .catch((rejection) => rejection);

  expect(error).toMatchObject({ status: 413, message: 'This is over the limit of 2 MB' });
});

test('a path with invalid percent-encoding gets 400', async () => {
  expect((await fetch(`${server.url}/api/updates/%E0%A4%A`)).status).toBe(400);
});
