import { randomUUID } from 'node:crypto';
import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { type Api, contract } from '@standup/contract';
import { DAY } from '@standup/domain/time';
import { startSession } from '../src/features/sessions/service.ts';
import { beginScope, type Services } from '../src/services.ts';

export const PASSWORD = 'a long and unusual password';

// Shorter than the idle timeout, so that a test can move the clock by months.
const TOKEN_RENEWAL_INTERVAL = 7 * DAY;

export function createApiClient(url: string, getToken?: () => string | Promise<string>): Api {
  const getHeaders = async () => (getToken ? { authorization: `Bearer ${await getToken()}` } : {});
  return createORPCClient(new OpenAPILink(contract, { url, headers: getHeaders }));
}

/** An HTTP client that is authenticated as `userId`. */
export function createUserClient(services: Services, url: string, userId: string) {
  let session;

  function getToken(): Promise<string> {
    const now = services.clock.now();
    if (!session || now - session.createdAt > TOKEN_RENEWAL_INTERVAL) {
      session = { createdAt: now, token: startSession(beginScope(services), userId, 'test') };
    }
    return session.token;
  }

  const api = createApiClient(url, getToken);
  return {
    id: userId,
    api,
    getToken,
    postUpdate: (fields = {}) =>
      api.updates.post({ id: randomUUID(), finished: 'Did the work', ...fields }),
    fetch: async (path: string, init: RequestInit = {}) =>
      fetch(url + path, {
        ...init,
        headers: { authorization: `Bearer ${await getToken()}`, ...init.headers },
      }),
  };
}

export type TestUser = ReturnType<typeof createUserClient> & { name: string; email: string };
