import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Scheme, ThemeChoice } from './theme.ts';
import { palettes } from './tokens.ts';

/** Makes what the system draws, such as the keyboard, follow our theme. */
export function themeSystemChrome(choice: ThemeChoice, scheme: Scheme): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(palettes[scheme].canvas);
}
