import { LEAVE_KINDS, LEAVE_PARTS } from '@standup/domain/vocabulary';
import * as v from 'valibot';

// Replies are our own values, so these shapes describe them without checking their form again.
export const uuid = v.string();
/** `YYYY-MM-DD`. */
export const date = v.string();
/** ISO 8601 in UTC. */
export const instant = v.string();
/** `HH:MM` in the zone of the person concerned, or `HH:MM:SS` in the minute of a deadline. */
export const localTime = v.string();

export const shift = v.object({ start: localTime, end: localTime });
export const dayLeave = v.object({ kind: v.picklist(LEAVE_KINDS), part: v.picklist(LEAVE_PARTS) });
export const named = v.object({ id: uuid, name: v.string() });
export const done = v.object({ ok: v.literal(true) });
export const DONE = { ok: true } as const;

export function listOf<Item extends v.GenericSchema>(item: Item) {
  return v.object({ items: v.array(item) });
}

/** A reply that is streamed as a file rather than sent as JSON. */
export class Download {
  constructor(
    readonly fileName: string,
    readonly contentType: string,
    readonly chunks: Iterable<string> | AsyncIterable<string | Uint8Array>,
  ) {}
}

export const download = v.instance(Download);
