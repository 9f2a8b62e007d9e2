import { useSyncExternalStore } from 'react';

// Opening a URL that differs only in its fragment does not reload the page.
function subscribeToFragment(listener: () => void) {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

export function usePageUrl(): string | null {
  return useSyncExternalStore(subscribeToFragment, () => location.href);
}
