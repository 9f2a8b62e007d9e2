import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the latest `callback`, for the props of memoised rows. */
export function useStableCallback<Argument>(callback: (argument: Argument) => void) {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((argument: Argument) => latestCallback.current(argument), []);
}
