import type { RefObject } from 'react';

export interface PaneFocusOptions {
  listRef: RefObject<unknown>;
  detailRef: RefObject<unknown>;
  /** Changes with the selection, and is null without one. */
  detailKey: string | null;
}

/** On a phone, the system moves the focus for a hardware keyboard. */
export function usePaneFocus(_options: PaneFocusOptions): void {}
