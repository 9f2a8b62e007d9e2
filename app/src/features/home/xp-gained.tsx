import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useSession } from '../../data/session.ts';
import { useDevice } from '../../device/device.ts';
import { Badge } from '../../ui/badge.tsx';
import { motion } from '../../ui/tokens.ts';
import { useReducedMotion } from '../../ui/use-reduced-motion.ts';
import { XP_GAINED } from './queries.ts';
import { useStrings } from './strings.ts';

const DISPLAY_DURATION_MS = 8000;

function XpBadge({ xp }: { xp: number }) {
  const t = useStrings();
  const { cache } = useSession();
  const device = useDevice();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    device.tapLightly();
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: motion.calm,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    const timer = setTimeout(() => cache.setQueryData(XP_GAINED, 0), DISPLAY_DURATION_MS);
    return () => {
      animation.stop();
      clearTimeout(timer);
    };
  }, [progress, cache, device]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : 16, 0],
  });
  return (
    <Animated.View role="status" style={{ opacity: progress, transform: [{ translateY }] }}>
      <Badge tone="streak" label={t('xpGained', { xp })} />
    </Animated.View>
  );
}

/** Rises above the total once the server has confirmed a post. */
export function XpGained() {
  const xp = useQuery<number>({ queryKey: XP_GAINED, queryFn: skipToken }).data ?? 0;
  return useIsFocused() && xp > 0 && <XpBadge xp={xp} />;
}
