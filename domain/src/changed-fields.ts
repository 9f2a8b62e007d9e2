/** The properties of `next` that are defined and differ from `current`, compared with `!==`. */
export function getChangedFields<Fields extends object>(
  current: Fields,
  next: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(next).filter(
    ([key, value]) => value !== undefined && value !== current[key as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function hasAnyField<Fields extends object>(
  fields: Fields,
  keys: (keyof Fields)[],
): boolean {
  return keys.some((key) => key in fields);
}
