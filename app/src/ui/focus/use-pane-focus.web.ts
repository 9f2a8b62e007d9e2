import { useEffect } from 'react';
import { focusContainer } from './focus-container.web.ts';
import type { PaneFocusOptions } from './use-pane-focus.ts';
import { useShortcuts } from '../use-shortcuts';

function findSelectedRow(list: unknown): HTMLElement | null {
  return list instanceof HTMLElement ? list.querySelector('[aria-current=true]') : null;
}

/** Selecting a row with the keyboard moves the focus to the detail, and Escape moves it back. */
export function usePaneFocus({ listRef, detailRef, detailKey }: PaneFocusOptions): void {
  useEffect(() => {
    if (document.activeElement?.matches('[aria-current=true]:focus-visible'))
      focusContainer(detailRef.current);
  }, [detailRef, detailKey]);

  useShortcuts({ Escape: () => findSelectedRow(listRef.current)?.focus() });
}
