import { createORPCClient, createORPCErrorFromJson, isORPCErrorJson } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { type Api, contract } from '@standup/contract';
import type { Instant } from '@standup/domain/time';

/** Our server gave no answer, though something else may have. */
export class Unreachable extends Error {}

interface Options {
  serverUrl: string;
  headers?: Record<string, string>;
  onAnswer?(serverTime: Instant): void;
  onUnreachable?(): void;
  onSessionEnded?(code: string): void;
}

export type Connection = ReturnType<typeof connect>;

const JSON_TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 10 * 60_000;

export function connect({ serverUrl, headers = {}, ...on }: Options) {
  /** Resolves only with a whole, successful reply from our own server. */
  async function exchange<Body>(
    url: string,
    init: RequestInit,
    read: (response: Response) => Promise<Body>,
    timeoutMs: number,
  ): Promise<Body> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    let refusal: unknown;
    try {
      const response = await fetch(url, {
        ...init,
        headers: { ...headers, ...init.headers },
        signal: timeout.signal,
      });
      const serverTime = response.headers.get('x-server-time');
      if (serverTime === null) throw new Error('A proxy or a Wi-Fi portal answered');
      on.onAnswer?.(Number(serverTime));
      if (response.ok) return await read(response);
      refusal = await response.json();
      if (!isORPCErrorJson(refusal)) throw new Error('The reply was changed on its way');
    } catch (cause) {
      on.onUnreachable?.();
      throw new Unreachable('The server did not answer', { cause });
    } finally {
      clearTimeout(timer);
    }
    if (refusal.code === 'SIGN_IN_REQUIRED' || refusal.code === 'ACCOUNT_DEACTIVATED')
      on.onSessionEnded?.(refusal.code);
    throw createORPCErrorFromJson(refusal);
  }

  const link = new OpenAPILink(contract, {
    url: serverUrl,
    async fetch(request) {
      const body = await request.text();
      const init = {
        method: request.method,
        ...(body && { body, headers: { 'content-type': 'application/json' } }),
      };
      const reply = await exchange(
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
      exchange(`${serverUrl}/health`, {}, (response) => response.json(), JSON_TIMEOUT_MS / 3),
    download: (path: string) =>
      exchange(
        serverUrl + path,
        {},
        async (response) => new Uint8Array(await response.arrayBuffer()),
        FILE_TIMEOUT_MS,
      ),
    upload: <Reply>(path: string, bytes: Uint8Array<ArrayBuffer>) =>
      exchange(
        serverUrl + path,
        { method: 'POST', body: bytes, headers: { 'content-type': 'application/octet-stream' } },
        (response) => response.json() as Promise<Reply>,
        FILE_TIMEOUT_MS,
      ),
  };
}
