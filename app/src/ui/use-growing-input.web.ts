import { type RefObject, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';

/** Fits a textarea to its text. With null, it is left as it is. */
export function useGrowingInput(input: RefObject<unknown>, text: string | null): void {
  // The text wraps differently at another width.
  const { width } = useWindowDimensions();
  useLayoutEffect(() => {
    const area = input.current;
    if (text === null || !(area instanceof HTMLTextAreaElement) || !area.parentElement) return;
    // The parent holds its height while the area is measured, or the page would scroll back.
    const parent = area.parentElement;
    parent.style.minHeight = `${parent.offsetHeight}px`;
    area.style.height = '0';
    area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
    parent.style.minHeight = '';
  }, [input, text, width]);
}
