import { createORPCClient, createORPCErrorFromJson, isORPCErrorJson } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import type { Api, contract } from '@standup/contract';
import routeTable from '@standup/contract/route-table.json';

/** Our server gave no answer, though something else may have. */
export class Unreachable extends Error {}

interface Options {
  serverUrl: string;
  headers?: Record<string, string>;
  /** `clockOffsetMs` is the server's time minus the device's. */
  onResponse?(clockOffsetMs: number): void;
  onUnreachable?(): void;
  onSessionEnded?(code: string): void;
}

const JSON_TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 10 * 60_000;

/** On a phone, reading a body never settles after a lost connection, even if `signal` aborts. */
function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('Reading the response body timed out'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject);
  });
}

export function connect({ serverUrl, headers = {}, ...on }: Options) {
  /** Resolves only with a complete, successful response from our own server. */
  async function sendRequest<Body>(
    url: string,
    init: RequestInit,
    readBody: (response: Response) => Promise<Body>,
    timeoutMs: number,
  ): Promise<Body> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    let body: unknown;
    try {
      const response = await fetch(url, {
        ...init,
        headers: { ...headers, ...init.headers },
        signal: controller.signal,
      });
      const serverTime = response.headers.get('x-server-time');
      if (serverTime === null) throw new Error('The response has no x-server-time header');
      const clockOffsetMs = Number(serverTime) - Date.now();

      const pendingBody = response.ok ? readBody(response) : response.json();
      body = await rejectOnAbort<unknown>(pendingBody, controller.signal);
      // Only after the body: going online triggers a send, which would bypass the backoff.
      on.onResponse?.(clockOffsetMs);
      if (response.ok) return body as Body;
      if (!isORPCErrorJson(body)) throw new Error('The error response has an unknown format');
    } catch (cause) {
      on.onUnreachable?.();
      throw new Unreachable('The server did not respond', { cause });
    } finally {
      clearTimeout(timer);
    }
    if (body.code === 'SIGN_IN_REQUIRED' || body.code === 'ACCOUNT_DEACTIVATED')
      on.onSessionEnded?.(body.code);
    throw createORPCErrorFromJson(body);
  }

  // The link reads only each procedure's route, and a JSON import widens `method` to string.
  const link = new OpenAPILink(routeTable as unknown as typeof contract, {
    url: serverUrl,
    async fetch(request) {
      const body = await request.text();
      const init = {
        method: request.method,
        ...(body && { body, headers: { 'content-type': 'application/json' } }),
      };
      const reply = await sendRequest(
        request.url,
        init,
        (response) => response.text(),
        JSON_TIMEOUT_MS,
      );
      return new Response(reply, { headers: { 'content-type': 'application/json' } });
    },
  });

  return {
    api: createORPCClient<Api>(link),
    checkHealth: () =>
      sendRequest(`${serverUrl}/health`, {}, (response) => response.json(), JSON_TIMEOUT_MS / 3),
    download: (path: string) =>
      sendRequest(
        serverUrl + path,
        {},
        async (response) => new Uint8Array(await response.arrayBuffer()),
        FILE_TIMEOUT_MS,
      ),
    upload: <Reply>(path: string, bytes: Uint8Array<ArrayBuffer>) =>
      sendRequest(
        serverUrl + path,
        { method: 'POST', body: bytes, headers: { 'content-type': 'application/octet-stream' } },
        (response) => response.json() as Promise<Reply>,
        FILE_TIMEOUT_MS,
      ),
  };
}
