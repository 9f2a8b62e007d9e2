type FieldValue = string | number | null;

/**
 * One audit summary for each field of `labels` that is in `changes`, such as
 * "Changed Priya Nair's role from member to admin".
 */
export function describeFieldChanges<Field extends string>(
  ownerName: string,
  labels: Record<Field, string>,
  previous: Record<NoInfer<Field>, FieldValue>,
  changes: Partial<Record<NoInfer<Field>, FieldValue>>,
): string[] {
  return (Object.keys(labels) as Field[])
    .filter((field) => field in changes)
    .map((field) => {
      const values = `from ${previous[field] ?? 'none'} to ${changes[field] ?? 'none'}`;
      return `Changed ${ownerName}'s ${labels[field]} ${values}`;
    });
}
