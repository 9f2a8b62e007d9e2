import { useIsFocused } from '@react-navigation/native';
import { type FocusEvent, type ReactNode, useEffect, useRef } from 'react';

/**
 * Keeps the Tab key out of a screen that another tab or a dialog covers, and restores the screen's
 * focused element when the covering one unmounts.
 */
export function FocusBoundary({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const lastFocusedElement = useRef<HTMLElement>(null);

  function handleFocus(event: FocusEvent<HTMLElement>) {
    lastFocusedElement.current = event.target;
  }

  useEffect(() => {
    const isFocusLost = document.activeElement === document.body;
    if (isFocused && isFocusLost) lastFocusedElement.current?.focus({ preventScroll: true });
  }, [isFocused]);

  return (
    <div inert={!isFocused} onFocus={handleFocus} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
