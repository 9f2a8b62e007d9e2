import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export const WEBHOOK_SECRET = 'T000/B000/s3cr3t';

/**
 * Starts a chat webhook on loopback. `texts` lists the message of every request. Assign `respond`
 * to change the response; one that never ends the response simulates a hung service.
 */
export async function startWebhookReceiver() {
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as { text: string };
    receiver.texts.push(body.text);
    receiver.respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const receiver = {
    host,
    url: `http://${host}/services/${WEBHOOK_SECRET}`,
    texts: [] as string[],
    respond: (response: ServerResponse) => void response.end('ok'),
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return receiver;
}
