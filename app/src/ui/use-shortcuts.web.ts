import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './use-shortcuts.ts';

/** Active while the screen is focused and no sheet is open. Text inputs keep unmodified keys. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const navigation = useNavigation();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!navigation.isFocused()) return;
    const hasModifier = event.ctrlKey || event.metaKey;
    const handler = shortcuts[hasModifier ? `Mod+${event.key}` : event.key];
    if (!handler || event.altKey || event.isComposing || document.querySelector('[aria-modal]'))
      return;
    const isTyping =
      event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
    if (isTyping && !hasModifier && event.key !== 'Escape') return;
    event.preventDefault();
    event.stopPropagation();
    handler();
  });

  useEffect(() => {
    // Captured, since text inputs stop their key events from bubbling.
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
