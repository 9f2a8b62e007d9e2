import { type RefObject, useEffect, useState } from 'react';

/** Moves the keyboard focus into the dialog, and back to the previous element on unmount. */
export function useDialogFocus(dialogRef: RefObject<unknown>): void {
  // Read during the first render, before an `autoFocus` input takes the focus.
  const [previousElement] = useState(() => document.activeElement);

  useEffect(() => {
    const dialog = dialogRef.current;
    if (dialog instanceof HTMLElement && !dialog.contains(document.activeElement)) {
      dialog.tabIndex = -1;
      dialog.style.outline = 'none';
      dialog.focus();
    }
    return () => {
      if (previousElement instanceof HTMLElement) previousElement.focus();
    };
  }, [dialogRef, previousElement]);
}
