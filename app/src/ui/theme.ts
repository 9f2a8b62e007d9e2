import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, palettes } from './tokens.ts';

export type Scheme = keyof typeof palettes;
export type ThemeChoice = Scheme | 'system';

export const ThemeContext = createContext<{
  scheme: Scheme;
  choice: ThemeChoice;
  choose: (choice: ThemeChoice) => void;
}>({
  scheme: 'light',
  choice: 'system',
  choose: () => undefined,
});

export const useTheme = () => use(ThemeContext);
export const useColors = (): Palette => palettes[useTheme().scheme];

/** A style sheet that depends on the theme, built once for each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles(): Styles {
    const { scheme } = useTheme();
    return (sheets[scheme] ??= StyleSheet.create(
      build(palettes[scheme]) as Styles & StyleSheet.NamedStyles<unknown>,
    ));
  };
}
