import type { RefObject } from 'react';

/** A phone moves the screen reader's focus into a presented screen by itself. */
export function useDialogFocus(_dialogRef: RefObject<unknown>): void {}

/** A phone returns the screen reader's focus when a modal is dismissed. */
export function useReturnFocus(): void {}
