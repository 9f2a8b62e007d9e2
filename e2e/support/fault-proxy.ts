import { once } from 'node:events';
import { createServer, request as createRequest, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * - `drop-request`: the connection closes, and the server never gets the request.
 * - `drop-response`: the server handles the request, and then the connection closes.
 * - `delay-request`: the connection closes, and the server gets the request on `deliverDelayed`.
 * - `duplicate-request`: the server gets the request twice.
 * - `hang`: there is no response until the fault changes.
 * - `captive-portal`, `bad-gateway`, `server-error`, `rate-limit`: the proxy responds itself.
 */
export type Fault =
  | 'none'
  | 'drop-request'
  | 'drop-response'
  | 'delay-request'
  | 'duplicate-request'
  | 'hang'
  | 'captive-portal'
  | 'bad-gateway'
  | 'server-error'
  | 'rate-limit';

type FaultSelector = (request: { method: string; path: string }) => Fault;

async function forwardRequest(targetUrl, { method, path, headers, body }) {
  const request = createRequest(targetUrl, { method, path, headers }).end(body);
  const [response] = await once(request, 'response');
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

function sendHtml(response: ServerResponse, status: number, heading: string) {
  response.writeHead(status, { 'content-type': 'text/html' }).end(`<h1>${heading}</h1>`);
}

async function sendApiError(response: ServerResponse, targetUrl: string, error) {
  const health = await forwardRequest(targetUrl, { method: 'GET', path: '/health' });
  const headers = {
    'content-type': 'application/json',
    'x-server-time': health.headers['x-server-time'],
  };
  response.writeHead(error.status, headers).end(JSON.stringify({ defined: false, ...error }));
}

const SERVER_ERROR = {
  status: 500,
  code: 'SERVER_ERROR',
  message: 'Something went wrong on the server',
};
const RATE_LIMIT_ERROR = { status: 429, code: 'TOO_MANY_REQUESTS', message: 'Try again later' };

/** Starts an HTTP proxy on loopback that injects network faults in front of a test server. */
export async function startFaultProxy(initialTargetUrl: string) {
  let targetUrl = initialTargetUrl;
  let selectFault: FaultSelector = () => 'none';
  const requests = [];
  const delayedRequests = [];
  const hangingResponses: ServerResponse[] = [];

  async function handleRequest(incoming, response: ServerResponse) {
    const { method, url: path, headers } = incoming;
    const request = { method, path, headers, body: await buffer(incoming) };
    const fault = selectFault(request);
    requests.push({ ...request, fault });

    switch (fault) {
      case 'drop-request':
        return response.destroy();
      case 'delay-request':
        delayedRequests.push(request);
        return response.destroy();
      case 'hang':
        return hangingResponses.push(response);
      case 'captive-portal':
        return sendHtml(response, 200, 'Log in to the Wi-Fi');
      case 'bad-gateway':
        return sendHtml(response, 502, 'Bad Gateway');
      case 'server-error':
        return sendApiError(response, targetUrl, SERVER_ERROR);
      case 'rate-limit':
        return sendApiError(response, targetUrl, RATE_LIMIT_ERROR);
    }

    if (fault === 'duplicate-request') await forwardRequest(targetUrl, request);
    const upstream = await forwardRequest(targetUrl, request);
    if (fault === 'drop-response') return response.destroy();
    response.writeHead(upstream.status, upstream.headers).end(upstream.body);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Every request so far, with the fault that was applied to it. */
    requests,
    setFault(fault: Fault | FaultSelector) {
      selectFault = typeof fault === 'function' ? fault : () => fault;
      for (const response of hangingResponses.splice(0)) response.destroy();
    },
    setTargetUrl(url: string) {
      targetUrl = url;
    },
    async deliverDelayed() {
      for (const request of delayedRequests.splice(0)) await forwardRequest(targetUrl, request);
    },
    async stop() {
      const closing = once(server.close(), 'close');
      server.closeAllConnections();
      await closing;
    },
  };
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
