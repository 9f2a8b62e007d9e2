import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { SERVER_PREFIXES } from '../src/http/server-paths.ts';

/** Serves the exported app. Every screen has an address, and each of them gets the one page. */
export function serveWebApp(http: FastifyInstance, folder: URL): void {
  void http.register(async (web) => {
    await web.register(serveStatic, { root: folder, wildcard: false });
    web.get('/*', (request, reply) => {
      const isPage =
        request.headers.accept?.includes('text/html') &&
        !SERVER_PREFIXES.some((prefix) => request.url.startsWith(`${prefix}/`));
      return isPage ? reply.sendFile('index.html') : reply.callNotFound();
    });
  });
}
