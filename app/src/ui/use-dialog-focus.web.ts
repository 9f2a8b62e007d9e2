import { type RefObject, useEffect } from 'react';

/** Moves the keyboard focus into the dialog, unless an `autoFocus` input already has it. */
export function useDialogFocus(dialogRef: RefObject<unknown>): void {
  useEffect(() => {
    const dialog = dialogRef.current;
    if (dialog instanceof HTMLElement && !dialog.contains(document.activeElement)) {
      dialog.tabIndex = -1;
      dialog.style.outline = 'none';
      dialog.focus();
    }
  }, [dialogRef]);
}
