import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Keeps the Tab key out of a screen that another tab or a dialog covers. */
export function FocusBoundary({ children }: { children: ReactNode }) {
  return (
    <div inert={!useIsFocused()} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
