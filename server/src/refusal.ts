/** A request that we turn down, with a stable code for programs and a message for people. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly data?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export const notFound = () =>
  new Refusal(404, 'NOT_FOUND', 'This does not exist, or you cannot see it');

/** The app shows the message beside the field. */
export const invalidField = (field: string, message: string) =>
  new Refusal(400, 'INVALID_INPUT', message, { fields: { [field]: message } });

/** A record out of reach answers as a missing one does. */
export function reachable<Item>(
  record: Item | null | undefined,
  allowed: (record: Item) => boolean = () => true,
): Item {
  if (record == null || !allowed(record)) throw notFound();
  return record;
}
