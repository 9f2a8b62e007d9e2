import { type Instant, SECOND } from '@standup/domain/time';
import { useEffect, useReducer } from 'react';
import { useSession } from './session.ts';

const TICK = 10 * SECOND;

/** The server's time as best we know it. The caller renders again as it passes. */
export function useNow(): Instant {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK);
    return () => clearInterval(timer);
  }, []);
  return useSession().now();
}
