import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryOptions } from '@tanstack/react-query';

/** Spread into a query's options for data that other people change. */
export const POLLED = { refetchInterval: 15_000 };

/** A query that rests while its screen is out of sight, and is fetched again when it comes back. */
export function useScreenQuery<Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
) {
  return useQuery({ ...options, enabled: useIsFocused() && options.enabled });
}
