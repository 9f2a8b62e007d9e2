import { useEffect } from 'react';

function isInputWithText(target: EventTarget | null): boolean {
  const isInput = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  return isInput && target.value !== '';
}

/** Calls `onUndo` for Ctrl/Cmd+Z on any screen. An input with text keeps the shortcut for itself. */
export function useUndoShortcut(onUndo: (() => void) | undefined): void {
  useEffect(() => {
    if (!onUndo) return;
    const handleKeyDown = (event: KeyboardEvent) => {
      const isUndo = event.key === 'z' && (event.ctrlKey || event.metaKey) && !event.shiftKey;
      if (!isUndo || isInputWithText(event.target)) return;
      event.preventDefault();
      onUndo();
    };
    // Captured, since text inputs stop their key events from bubbling.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [onUndo]);
}
