import type { CalendarDate } from '@standup/domain/calendar-date';
import { keepPreviousData, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { KEPT } from '../../data/cache.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';

/**
 * Polls a team's data for `date`. Today's (`date` undefined) is also cached for offline use.
 * While another date loads, `data` is undefined but `today` stays set for the date stepper.
 */
export function useDatedQuery<Data extends { today: CalendarDate }, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
  date: CalendarDate | undefined,
) {
  const { data, isPlaceholderData, error, refetch } = useScreenQuery({
    ...options,
    ...POLLED,
    ...(!date && KEPT),
    placeholderData: keepPreviousData,
  });
  return { data: isPlaceholderData ? undefined : data, today: data?.today, error, refetch };
}
