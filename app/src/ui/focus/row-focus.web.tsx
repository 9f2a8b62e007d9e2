import type { KeyboardEvent, ReactNode } from 'react';

const ROW_SELECTOR = '[data-row-index]';

/** The props that make a row's `View` known to `RowFocusOrder`. */
export function getRowFocusProps(rowIndex: number): object {
  return { dataSet: { rowIndex } };
}

function getRowIndex(control: HTMLElement): number {
  return Number(control.closest<HTMLElement>(ROW_SELECTOR)?.dataset.rowIndex);
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  if (!['Tab', 'ArrowUp', 'ArrowDown'].includes(event.key)) return;
  const controls = [
    ...event.currentTarget.querySelectorAll<HTMLElement>(`${ROW_SELECTOR} [tabindex="0"]`),
  ];
  const current = controls.find((control) => control === event.target);
  if (!current) return;

  const step = event.key === 'ArrowUp' || (event.key === 'Tab' && event.shiftKey) ? -1 : 1;
  const sorted = [...controls].sort((first, second) => getRowIndex(first) - getRowIndex(second));
  const next =
    event.key === 'Tab'
      ? sorted[sorted.indexOf(current) + step]
      : sorted.find((control) => getRowIndex(control) === getRowIndex(current) + step);

  if (next) {
    event.preventDefault();
    next.focus();
  } else if (event.key === 'Tab') {
    // The browser's default action then leaves the list from that end of the DOM.
    controls.at(step === 1 ? -1 : 0)?.focus({ preventScroll: true });
  }
}

/**
 * Moves the focus through a list in row order, with Tab and the up and down arrows. FlashList
 * recycles rows without reordering the DOM, so the browser's own order skips most of them.
 */
export function RowFocusOrder({ children }: { children: ReactNode }) {
  return (
    <div onKeyDownCapture={handleKeyDown} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
