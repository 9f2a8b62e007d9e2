import compress, { type FastifyCompressOptions } from '@fastify/compress';
import { MINUTE } from '@standup/domain/time';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { sql } from 'kysely';
import { notFound } from '../refusal.ts';
import type { Services } from '../services.ts';
import { sendError } from './errors.ts';
import { mountRoutes } from './mount-routes.ts';
import { describeApi } from './openapi.ts';

const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['gzip'],
  zlibOptions: { level: 1 },
  syncThreshold: 65_536,
  globalDecompression: false,
};

/** Many HTTP clients send a JSON content type on a request that has no body. */
function acceptEmptyJsonBody(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}

export function createHttp(services: Services): FastifyInstance {
  const { logger, settings, db, clock } = services;
  const http = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: sendError,
    // A note at its limit is 1.2 MB when every character is sent as a JSON escape.
    bodyLimit: 2 * 1024 ** 2,
    exposeHeadRoutes: false,
    // Long enough for a 10 MB recording on a slow connection.
    requestTimeout: 10 * MINUTE,
  });
  // Another site's form can send plain text without asking, but not JSON.
  http.removeContentTypeParser('text/plain');
  acceptEmptyJsonBody(http);
  // The app sets its clock by this, and knows from it that we answered and not a Wi-Fi portal.
  http.addHook('onRequest', (_request, reply, next) => {
    reply.header('x-server-time', clock.now()).header('x-content-type-options', 'nosniff');
    next();
  });
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));

  let description: Promise<object> | undefined;
  http.get('/api/openapi.json', () => (description ??= describeApi()));
  // Many uptime monitors send HEAD.
  http.get('/health', { exposeHeadRoute: true }, async () => {
    await sql`select 1`.execute(db);
    return { ok: true };
  });
  http.get('/health/live', { exposeHeadRoute: true }, () => ({ ok: true }));
  void http.register(async (api) => {
    await api.register(compress, COMPRESSION_OPTIONS);
    mountRoutes(api, services);
  });
  return http;
}
