import { useLayoutEffect, useRef } from 'react';
import type { SlideInProps } from './slide-in.tsx';
import { motion } from './tokens.ts';

/** Uses the Web Animations API, because `Animated` would add its lists and images to Home's bundle. */
export function SlideIn({ distance, children }: SlideInProps) {
  const elementRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const animation = elementRef.current?.animate(
      { opacity: [0, 1], transform: [`translateY(${distance}px)`, 'none'] },
      { duration: motion.calm, easing: 'ease-in-out' },
    );
    return () => animation?.cancel();
  }, [distance]);

  return <div ref={elementRef}>{children}</div>;
}
