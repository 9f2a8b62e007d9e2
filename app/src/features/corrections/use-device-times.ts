import { useSession } from '../../data/session.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';

/** Polls the device times that the user can accept. */
export function useDeviceTimes() {
  const { queries } = useSession();
  return useScreenQuery({ ...queries.corrections.listDeviceTimes.queryOptions(), ...POLLED });
}
