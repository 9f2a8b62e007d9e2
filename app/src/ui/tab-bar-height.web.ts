// The browser's tab navigator provides these, so that the bundle omits the bottom-tabs package.
import { createContext } from 'react';

export const TabBarHeightContext = createContext(0);
export const SetTabBarHeightContext = createContext<(height: number) => void>(() => undefined);
