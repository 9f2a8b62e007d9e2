import { useEffect, useId, useSyncExternalStore } from 'react';

/** The open sheets, from the lowest to the topmost. */
let sheetIds: string[] = [];
const listeners = new Set<() => void>();

function setSheetIds(newSheetIds: string[]): void {
  sheetIds = newSheetIds;
  listeners.forEach((listener) => listener());
}

function subscribeToSheets(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useIsAnySheetOpen(): boolean {
  return useSyncExternalStore(subscribeToSheets, () => sheetIds.length > 0);
}

/** Registers the calling sheet while it is mounted. `isCovered` means that a later one is open. */
export function useSheetRegistration(): { isCovered: boolean } {
  const sheetId = useId();
  useEffect(() => {
    setSheetIds([...sheetIds, sheetId]);
    return () => setSheetIds(sheetIds.filter((id) => id !== sheetId));
  }, [sheetId]);

  const isCovered = useSyncExternalStore(subscribeToSheets, () =>
    sheetIds.slice(0, -1).includes(sheetId),
  );
  return { isCovered };
}
