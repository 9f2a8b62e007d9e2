import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { SERVER_PREFIXES } from '../src/http/server-paths.ts';

const CONTENT_HASH_PATTERN = /[-.][0-9a-f]{32}\.\w+(\.br|\.gz)?$/;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // React Native for Web inserts its style rules at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

function setCacheHeader(reply: FastifyReply, filePath: string): void {
  const isImmutable = CONTENT_HASH_PATTERN.test(filePath);
  reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

function isPageRequest({ url }: FastifyRequest): boolean {
  const isServerPath = SERVER_PREFIXES.some((prefix) => url.startsWith(`${prefix}/`));
  const isFilePath = /^[^?]*\.\w+(\?|$)/.test(url);
  return !isServerPath && !isFilePath;
}

/** Serves the web export in `directory`, with `index.html` for every screen's URL. */
export function serveWebApp(http: FastifyInstance, directory: URL, publicUrl = ''): void {
  void http.register(async (web) => {
    await web.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
      strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
      // With `no-referrer`, browsers can send `Origin: null`, which fails the origin check on writes.
      referrerPolicy: { policy: 'same-origin' },
    });
    await web.register(serveStatic, {
      root: directory,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders: setCacheHeader,
    });
    web.get('/*', (request, reply) =>
      isPageRequest(request) ? reply.sendFile('index.html') : reply.callNotFound(),
    );
  });
}
