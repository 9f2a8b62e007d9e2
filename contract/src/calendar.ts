import * as v from 'valibot';
import { date } from './replies.ts';

/** A query parameter, and therefore a string. */
export const year = v.pipe(v.string(), v.regex(/^20\d\d$/, 'Use a year from 2000 to 2099'));

export const calendarChange = v.object({
  /** The first edited date that nobody has a day record for. Null when there is no such date. */
  appliesFrom: v.nullable(date),
});
export type CalendarChange = v.InferOutput<typeof calendarChange>;
