import { oc } from '@orpc/contract';

export interface RouteMeta {
  /** Who gets past the door. Which records they then reach is decided per request. */
  access: 'public' | 'signed-in' | 'admin';
  /** Refused on the basic plan. */
  pro?: true;
  /** The request body is a file, which arrives as the input's `bytes`. */
  upload?: { maxBytes: number };
}

export const ADMIN_ONLY = { access: 'admin' } as const;

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export function route(
  method: Method,
  path: `/${string}`,
  summary: string,
  meta?: Partial<RouteMeta>,
) {
  return oc.$meta<RouteMeta>({ access: 'signed-in', ...meta }).route({ method, path, summary });
}
