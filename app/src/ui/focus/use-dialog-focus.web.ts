import { type RefObject, useEffect, useState } from 'react';
import { focusContainer } from './focus-container.web.ts';

/** Moves the keyboard focus into the dialog, unless an `autoFocus` input already has it. */
export function useDialogFocus(dialogRef: RefObject<unknown>): void {
  useEffect(() => focusContainer(dialogRef.current), [dialogRef]);
}

/**
 * On unmount, returns the focus to the element that had it before. React Native for Web's `Modal`
 * records that element too late if it contains an `autoFocus` input.
 */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
