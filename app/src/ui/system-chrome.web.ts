import type { Scheme, ThemeChoice } from './theme.ts';
import { palettes } from './tokens.ts';

export function themeSystemChrome(_choice: ThemeChoice, scheme: Scheme): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.backgroundColor = palettes[scheme].canvas;
  style.setProperty('--focus', palettes[scheme].accent);
  document
    .querySelector('meta[name="theme-color"]')
    ?.setAttribute('content', palettes[scheme].canvas);
}
