import type { Instant } from '@standup/domain/time';
import type { Clock } from '../src/ports.ts';

export class MovableClock implements Clock {
  /** Null lets it run. */
  stoppedAt: Instant | null = null;

  now(): Instant {
    return this.stoppedAt ?? Date.now();
  }
}
