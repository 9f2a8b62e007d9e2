/** A phone app gets no key events outside its inputs. */
export function useUndoShortcut(_onUndo: (() => void) | undefined): void {}
