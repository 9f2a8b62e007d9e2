import { contract } from '@standup/contract';

/** Every route of the contract, with a `name` such as `updates.get`. */
export const ROUTES = Object.entries(contract).flatMap(([featureName, procedures]) =>
  Object.entries(procedures).map(([procedureName, procedure]) => {
    const { route, inputSchema } = procedure['~orpc'];
    return { name: `${featureName}.${procedureName}`, ...route, inputSchema };
  }),
);

/** Sends `input` to a route without the typed client. `input.bytes` becomes an upload's body. */
export function sendRouteRequest(serverUrl, { method, path }, { bytes, ...input }, token) {
  const pathname = path.replace(/\{(\w+)\}/g, (_, parameterName) => input[parameterName]);
  const url = new URL(serverUrl + pathname);
  if (method === 'GET' || bytes) url.search = new URLSearchParams(input).toString();
  return fetch(url, {
    method,
    body: method === 'GET' ? undefined : (bytes ?? JSON.stringify(input)),
    headers: {
      'content-type': bytes ? 'application/octet-stream' : 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
}
