import { isCalendarDate } from '@standup/domain/calendar-date';
import { formatLengthLimit, lengthOf, LIMITS } from '@standup/domain/limits';
import * as v from 'valibot';

export const id = v.pipe(v.string(), v.uuid('Use a UUID'), v.toLowerCase());
export const calendarDate = v.pipe(
  v.string(),
  v.check(isCalendarDate, 'Use a real date, written YYYY-MM-DD'),
);
export const wallTime = v.pipe(
  v.string(),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time written HH:MM'),
);

/** An integer that may arrive as digits in a query string. */
export const queryInteger = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.digits(), v.transform(Number))]),
  v.safeInteger(),
);

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const isStorable = (value: string) => !value.includes('\0') && !/\p{Surrogate}/u.test(value);

/** Text that keeps its outer whitespace. `limit` counts code points without that whitespace. */
export function createUntrimmedTextSchema(limit: number) {
  return v.pipe(
    v.string(),
    v.check((value) => lengthOf(value) <= limit, formatLengthLimit(limit)),
    v.check(isStorable, 'Remove the characters that are not text'),
  );
}

/** Trimmed text of at most `limit` code points. */
export function text(limit: number) {
  return v.pipe(createUntrimmedTextSchema(limit), v.trim());
}

export function requiredText(limit: number, whenEmpty: string) {
  return v.pipe(text(limit), v.nonEmpty(whenEmpty));
}

export const name = requiredText(LIMITS.name, 'Enter a name');

export const byId = v.object({ id });
export const noInput = v.optional(v.object({}));

/** Accepted by every write that a device may queue. */
export const queuedWrite = {
  writeId: v.optional(id),
  deviceId: v.optional(id),
  queuedMs: v.optional(
    v.pipe(
      v.number(),
      v.maxValue(1e12),
      v.transform((ms) => Math.max(0, Math.round(ms))),
    ),
    0,
  ),
};
