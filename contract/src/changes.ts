import * as v from 'valibot';
import { queryInteger } from './fields.ts';
import { uuid } from './replies.ts';

/** A record's latest state. `record` is null once it is deleted. */
export interface Change<Value> {
  id: string;
  /** Increases with every change to the user's collection. */
  changeNumber: number;
  record: Value | null;
}

export interface ChangePage<Value> {
  changes: Change<Value>[];
  /** The `since` of the next request. */
  cursor: number;
  hasMore: boolean;
}

export const recordVersion = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2e9));

export const changeQuery = v.object({
  since: v.optional(v.pipe(queryInteger, v.minValue(0)), 0),
});

export function createChangeSchema<Schema extends v.GenericSchema>(record: Schema) {
  return v.object({ id: uuid, changeNumber: v.number(), record: v.nullable(record) });
}

export function createChangePageSchema<Schema extends v.GenericSchema>(record: Schema) {
  return v.object({
    changes: v.array(createChangeSchema(record)),
    cursor: v.number(),
    hasMore: v.boolean(),
  });
}
