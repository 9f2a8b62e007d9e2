import type { WheelEvent } from 'react';

function isScrollable(element: Element): boolean {
  return (
    element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto'
  );
}

/** For a view that is wider than the list inside it: the wheel scrolls the list from its margins. */
export const marginScrollProps = {
  onWheel({ target, currentTarget, deltaY }: WheelEvent<HTMLElement>): void {
    if (target !== currentTarget) return;
    [...currentTarget.querySelectorAll('div')].find(isScrollable)?.scrollBy(0, deltaY);
  },
};
