import { type AnyProcedure, createProcedureClient } from '@orpc/server';
import type { RouteMeta } from '@standup/contract/route';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { beginScope, type Scope, type Services } from '../services.ts';
import type { Actor, Caller } from './context.ts';
import { admit } from './door.ts';
import { router } from './router.ts';
import { sendReply } from './send-reply.ts';
import { sessionCookie } from './session-cookie.ts';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

function createCaller({ settings }: Scope, request: FastifyRequest, reply: FastifyReply): Caller {
  return {
    address: () => request.ip,
    userAgent: request.headers['user-agent'] ?? '',
    setSessionCookie(token) {
      reply.header('set-cookie', sessionCookie(settings, token));
      // The browser's HTTP cache holds the user's notes and updates.
      if (token === null) reply.header('clear-site-data', '"cache"');
    },
  };
}

/** The path names the record, so nothing in the query or the body can override it. */
function inputOf({ query, body, params }: FastifyRequest): object {
  const fields = body instanceof Uint8Array ? { bytes: body } : body;
  return { ...(query as object), ...(typeof fields === 'object' && fields), ...(params as object) };
}

function mount(
  http: FastifyInstance,
  services: Services,
  procedure: AnyProcedure,
  meta: RouteMeta,
) {
  const { method = 'POST', path = '/' } = procedure['~orpc'].route;
  const call = createProcedureClient(procedure, { context: (context: Scope) => context });

  http.route({
    method,
    url: path.replace(/\{(\w+)\}/g, ':$1'),
    bodyLimit: meta.upload?.maxBytes,
    // Before the body is read, so that a stranger cannot make us take in an upload.
    async onRequest(request) {
      if (meta.access !== 'public')
        request.actor = await admit(beginScope(services), request, meta);
    },
    async handler(request, reply) {
      const scope = beginScope(services);
      const context = {
        actor: request.actor,
        caller: createCaller(scope, request, reply),
        ...scope,
      };
      return sendReply(request, reply, await call(inputOf(request), { context }));
    },
  });
}

/** Each procedure becomes a native Fastify route, which is much faster than oRPC's own handler. */
export function mountRoutes(http: FastifyInstance, services: Services): void {
  http.decorateRequest('actor', null);
  const features: Record<string, Record<string, AnyProcedure>> = router;

  for (const procedure of Object.values(features).flatMap((routes) => Object.values(routes))) {
    const meta = procedure['~orpc'].meta as RouteMeta;
    void http.register((routeScope, _options, registered) => {
      if (meta.upload) {
        routeScope.removeAllContentTypeParsers();
        routeScope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, parsed) =>
          parsed(null, bytes),
        );
      }
      mount(routeScope, services, procedure, meta);
      registered();
    });
  }
}
