/** A phone moves the focus by itself when the focused view is removed. */
export function moveKeyboardFocusAfter(
  change: Promise<void>,
  _elementIds: string[],
): Promise<void> {
  return change;
}
