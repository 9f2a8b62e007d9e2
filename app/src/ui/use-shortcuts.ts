/** Handlers by key, such as `j`, `Escape` or `Mod+Enter`, where Mod is Ctrl or Cmd. */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** Keyboard shortcuts are the browser's. A phone app gets no key events outside its inputs. */
export function useShortcuts(_shortcuts: Shortcuts): void {}
