import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { Shelf } from '../data/shelf.ts';
import { useDevice } from '../device/device.ts';
import { themeSystemChrome } from '../ui/system-chrome';
import { type ThemeChoice, ThemeContext } from '../ui/theme.ts';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { storage } = useDevice();
  const shelf = useMemo(() => new Shelf<ThemeChoice>(storage, 'appearance/'), [storage]);
  const [choice, setChoice] = useState<ThemeChoice>('system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;

  useEffect(() => {
    void shelf.get('theme').then((stored) => stored && setChoice(stored));
  }, [shelf]);
  useEffect(() => themeSystemChrome(choice, scheme), [choice, scheme]);

  const theme = useMemo(() => {
    function choose(chosen: ThemeChoice) {
      setChoice(chosen);
      // With no room to store it, the choice still holds until the app closes.
      shelf.set('theme', chosen).catch(() => undefined);
    }
    return { scheme, choice, choose };
  }, [scheme, choice, shelf]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
