import { type QueryKey, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useDeferredFocus } from './use-deferred-focus.ts';

/** Spread into a query's options for data that other people change. */
export const POLLED = { refetchInterval: 15_000 };

/** A query that is disabled while its screen is not focused, and refetches when the focus returns. */
export function useScreenQuery<Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
) {
  return useQuery({ ...options, enabled: useDeferredFocus() && options.enabled });
}
