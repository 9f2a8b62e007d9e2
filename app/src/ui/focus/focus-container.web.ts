/** Focuses `container` without a ring, so that the next Tab goes to its first control. */
export function focusContainer(container: unknown): void {
  if (!(container instanceof HTMLElement) || container.contains(document.activeElement)) return;
  container.tabIndex = -1;
  container.style.outline = 'none';
  container.focus({ preventScroll: true });
}
