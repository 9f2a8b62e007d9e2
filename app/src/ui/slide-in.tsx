import { type ReactNode, useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { motion } from './tokens.ts';

export interface SlideInProps {
  distance: number;
  children: ReactNode;
}

/** On mount, fades `children` in while they move up by `distance`. */
export function SlideIn({ distance, children }: SlideInProps) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: motion.calm,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View style={{ opacity: progress, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
