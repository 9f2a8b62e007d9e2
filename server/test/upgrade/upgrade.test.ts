import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { createWeekdayShifts } from '../administration.ts';
import { startSuiteServer } from '../suite-server.ts';
import { createApiClient, PASSWORD } from '../test-user.ts';
import { readResponse, restoreAndUpgrade, SNAPSHOT_DIRECTORY } from './snapshot.ts';

describe.each(readdirSync(SNAPSHOT_DIRECTORY))('after an upgrade from %s', async (fileName) => {
  const snapshot = JSON.parse(readFileSync(new URL(fileName, SNAPSHOT_DIRECTORY), 'utf8'));
  const server = await startSuiteServer({
    scratchDatabase: await restoreAndUpgrade(snapshot.database),
  });
  await server.setTime(snapshot.time);

  // A later version may add fields.
  test.each(snapshot.responses)('$path keeps its response', async ({ userId, path, body }) => {
    const response = await readResponse(server.createClient(userId), path);

    expect({ body: response }).toMatchObject({ body });
  });

  test('a member signs in with their password and posts on time', async () => {
    const credentials = { identifier: snapshot.memberEmail, password: PASSWORD };
    const { token } = await createApiClient(server.url).signIn.password(credentials);

    const api = createApiClient(server.url, () => token);
    const { timing } = await api.updates.post({ id: randomUUID(), finished: 'Wrote the report' });

    expect(timing).toBe('on_time');
  });

  test("setting everyone's shift replaces the stored shifts", async () => {
    const { api } = server.createClient(snapshot.adminId);
    const shifts = createWeekdayShifts('10:00', '18:00');

    await api.shifts.set({ target: { kind: 'organisation' }, shifts });

    for (const { id } of (await api.people.list({})).items) {
      expect((await api.people.get({ id })).shifts).toEqual(shifts);
    }
  });
});
