import { isoOf } from '@standup/domain/time';
import * as v from 'valibot';
import type { Server } from '../src/create-server.ts';
import { invalidField } from '../src/refusal.ts';
import { beginScope } from '../src/services.ts';
import { buildOrganisation, organisationPlan } from './build-organisation.ts';
import { inboxPage } from './inbox-page.ts';
import type { Inbox } from './inbox.ts';
import { onlyFromLoopback } from './loopback.ts';
import type { MovableClock } from './movable-clock.ts';

const clockSetting = v.object({
  now: v.nullable(v.pipe(v.string(), v.transform(Date.parse), v.number('Use an ISO 8601 instant'))),
});

function parsed<Schema extends v.GenericSchema>(
  schema: Schema,
  body: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, body);
  if (result.success) return result.output;
  throw invalidField(v.getDotPath(result.issues[0]) ?? '', result.issues[0].message);
}

export function addDevControls(server: Server, clock: MovableClock, inbox: Inbox): void {
  void server.http.register((http, _options, registered) => {
    http.addHook('onRequest', onlyFromLoopback);

    http.put('/dev/clock', async ({ body }) => {
      clock.stoppedAt = parsed(clockSetting, body).now;
      await server.runSweeps();
      return { now: isoOf(clock.now()) };
    });
    http.post('/dev/organisations', ({ body }) =>
      buildOrganisation(beginScope(server.services), parsed(organisationPlan, body)),
    );
    http.get('/dev/messages', () => ({ items: inbox.messages }));
    http.get('/dev', (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(inboxPage(inbox.messages)),
    );
    registered();
  });
}
