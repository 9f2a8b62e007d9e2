import type { RefObject } from 'react';

/** On a phone, the system moves the focus for a hardware keyboard. */
export function useRovingFocus(_groupRef: RefObject<unknown>, _columnCount: number): void {}
