/**
 * For a `change` that removes the focused element. If the keyboard is in use, focuses the first of
 * `elementIds` that exists once the change has rendered.
 */
export async function moveKeyboardFocusAfter(
  change: Promise<void>,
  elementIds: string[],
): Promise<void> {
  const isKeyboardInUse = document.activeElement?.matches(':focus-visible');
  await change;
  if (!isKeyboardInUse) return;
  requestAnimationFrame(() => {
    const elements = elementIds.map((id) => document.getElementById(id));
    elements.find((element) => element !== null)?.focus();
  });
}
