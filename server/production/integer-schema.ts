import * as v from 'valibot';

/** Parses an environment variable as an integer from `min` to `max`. */
export function createIntegerSchema(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.transform(Number),
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, message),
  );
}
