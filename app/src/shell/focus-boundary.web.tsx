import { useIsFocused } from '@react-navigation/native';
import { type FocusEvent, type ReactNode, useEffect, useRef } from 'react';
import { focusContainer } from '../ui/focus/focus-container.web.ts';

/**
 * Keeps the Tab key out of a covered screen. A screen that the keyboard opens takes the focus, and
 * one that is uncovered restores it to the element that had it.
 */
export function FocusBoundary({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const boundaryRef = useRef<HTMLDivElement>(null);
  const lastFocusedElement = useRef<HTMLElement>(null);

  function handleFocus(event: FocusEvent<HTMLElement>) {
    lastFocusedElement.current = event.target;
  }

  useEffect(() => {
    if (!isFocused) return;
    if (document.activeElement === document.body)
      lastFocusedElement.current?.focus({ preventScroll: true });
    else if (document.activeElement?.matches(':focus-visible'))
      focusContainer(boundaryRef.current?.parentElement);
  }, [isFocused]);

  return (
    <div ref={boundaryRef} inert={!isFocused} onFocus={handleFocus} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
