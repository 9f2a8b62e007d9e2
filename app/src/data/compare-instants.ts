/** Compares ISO 8601 instants in UTC as strings, which is far cheaper than `localeCompare`. */
export function compareLatestFirst(first: string, second: string): number {
  if (first === second) return 0;
  return first > second ? -1 : 1;
}
