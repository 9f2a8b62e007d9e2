import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { Activity, type ReactNode, useLayoutEffect, useRef, useState } from 'react';

/**
 * Suspends the effects of `children`, and keeps their state, while the navigator hides the screen
 * with `display: none`. FlashList would measure every row as 0 pixels high and render all of them.
 */
export function MeasurementBoundary({ children }: { children: ReactNode }) {
  const markerRef = useRef<HTMLDivElement>(null);
  const [isDisplayed, setIsDisplayed] = useState(true);
  const isFocused = useIsFocused();
  const stackIndex = useNavigationState(({ index }) => index);

  // The DOM decides, because a screen under a dialog is displayed without being focused.
  useLayoutEffect(() => {
    setIsDisplayed(isFocused || markerRef.current?.offsetParent != null);
  }, [isFocused, stackIndex]);

  return (
    <>
      <div ref={markerRef} style={{ position: 'absolute' }} />
      <Activity mode={isDisplayed ? 'visible' : 'hidden'}>{children}</Activity>
    </>
  );
}
