import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './use-shortcuts.ts';

/** Active while the screen is in front and no sheet covers it. Plain keys give way to typing. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const inFront = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const modified = event.ctrlKey || event.metaKey;
    const handler = shortcuts[modified ? `Mod+${event.key}` : event.key];
    if (!handler || event.altKey || event.isComposing || document.querySelector('[aria-modal]'))
      return;
    const typing =
      event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
    if (typing && !modified && event.key !== 'Escape') return;
    event.preventDefault();
    event.stopPropagation();
    handler();
  });

  useEffect(() => {
    if (!inFront) return;
    // Captured, since text inputs stop their key events from bubbling.
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [inFront]);
}
