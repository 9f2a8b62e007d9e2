import * as v from 'valibot';
import { date } from './replies.ts';

export const calendarChange = v.object({
  /** The first edited date that nobody has a day record for. Null when there is no such date. */
  appliesFrom: v.nullable(date),
});
export type CalendarChange = v.InferOutput<typeof calendarChange>;
