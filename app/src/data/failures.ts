import { ORPCError } from '@orpc/client';

export type Refusal = ORPCError<string, { fields?: Record<string, string> } | undefined>;

/** The server understood and said no, so asking again would not help. */
export function isRefusal(error: unknown): error is Refusal {
  return error instanceof ORPCError && error.status < 500 && error.status !== 408;
}

/** Doubles from one second, with jitter so that an office does not come back in step. */
export function backoffMs(failures: number, longestMs = 30_000): number {
  return Math.min(1000 * 2 ** failures, longestMs) * (0.75 + Math.random() / 4);
}
