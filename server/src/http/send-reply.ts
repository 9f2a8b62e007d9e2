import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { Download } from '@standup/contract/replies';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';

export function sendReply(
  request: FastifyRequest,
  reply: FastifyReply,
  output: unknown,
): FastifyReply {
  if (output instanceof Download) {
    return reply
      .type(output.contentType)
      .header('content-disposition', contentDisposition(output.fileName))
      .header('cache-control', 'no-store')
      .send(Readable.from(output.chunks, { objectMode: false }));
  }

  // Encoded once, for the hash, the length and the socket.
  const body = Buffer.from(JSON.stringify(output));
  reply.type('application/json; charset=utf-8');
  if (request.method !== 'GET') return reply.header('cache-control', 'no-store').send(body);

  // Hashed from the authorised reply, so an unchanged poll costs no bytes and leaks nothing.
  const etag = `W/"${hash('sha1', body, 'base64url')}"`;
  reply.header('etag', etag).header('cache-control', 'private, no-cache');
  return request.headers['if-none-match'] === etag ? reply.code(304).send() : reply.send(body);
}
