import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { sql } from 'kysely';
import { notFound } from '../refusal.ts';
import type { Services } from '../services.ts';
import { sendError } from './errors.ts';
import { mountRoutes } from './mount-routes.ts';
import { describeApi } from './openapi.ts';

export function createHttp(services: Services): FastifyInstance {
  const { logger, settings, db, clock } = services;
  const http = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: sendError,
    exposeHeadRoutes: false,
  });
  // Another site's form can send plain text without asking, but not JSON.
  http.removeContentTypeParser('text/plain');
  // The app sets its clock by this, and knows from it that we answered and not a Wi-Fi portal.
  http.addHook('onRequest', (_request, reply, next) => {
    reply.header('x-server-time', clock.now());
    next();
  });
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));

  let description: Promise<object> | undefined;
  http.get('/api/openapi.json', () => (description ??= describeApi()));
  http.get('/health', async () => {
    await sql`select 1`.execute(db);
    return { ok: true };
  });
  mountRoutes(http, services);
  return http;
}
