import type { FastifyReply, FastifyRequest } from 'fastify';

/** The host is checked too, since any web page can point a name of its own at this machine. */
export async function onlyFromLoopback(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const fromHere = /^(::1|(::ffff:)?127\.[\d.]+)$/.test(request.socket.remoteAddress ?? '');
  const toHere = /^(localhost|\[::1\]|127\.[\d.]+)$/.test(request.hostname);
  if (!fromHere || !toHere) {
    await reply
      .code(404)
      .send({ code: 'NOT_FOUND', message: 'The dev controls answer on this machine only' });
  }
}
