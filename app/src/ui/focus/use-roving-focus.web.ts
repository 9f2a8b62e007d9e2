import { type RefObject, useEffect } from 'react';

/** Makes a radio group one tab stop. The arrow keys move the focus, and Enter or Space selects. */
export function useRovingFocus(groupRef: RefObject<unknown>, columnCount: number): void {
  // Runs after every render, because any render can change the radios.
  useEffect(() => {
    const group = groupRef.current;
    if (!(group instanceof HTMLElement)) return;
    const radios = [...group.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled])')];

    function updateTabStop() {
      const tabStop =
        radios.find((radio) => radio === document.activeElement) ??
        radios.find((radio) => radio.matches('[aria-checked=true]')) ??
        radios[0];
      for (const radio of radios) radio.tabIndex = radio === tabStop ? 0 : -1;
    }

    function handleKeyDown(event: KeyboardEvent) {
      const steps = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -columnCount, ArrowDown: columnCount };
      // With Alt or Cmd, the left and right arrows are the browser's Back and Forward.
      if (!(event.key in steps) || event.altKey || event.metaKey) return;
      event.preventDefault();
      const index = radios.findIndex((radio) => radio === event.target);
      radios[index + steps[event.key as keyof typeof steps]]?.focus();
    }

    updateTabStop();
    group.addEventListener('focusin', updateTabStop);
    group.addEventListener('keydown', handleKeyDown);
    return () => {
      group.removeEventListener('focusin', updateTabStop);
      group.removeEventListener('keydown', handleKeyDown);
    };
  });
}
