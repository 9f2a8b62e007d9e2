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

const SHOWN_FOR_MS = 8000;

/** Rises above the total once the server has confirmed a post. */
export function XpGained() {
  const t = useStrings();
  const { cache } = useSession();
  const device = useDevice();
  const reducedMotion = useReducedMotion();
  const [arrival] = useState(() => new Animated.Value(0));
  const gained = useQuery<number>({ queryKey: XP_GAINED, queryFn: skipToken }).data ?? 0;
  const shown = useIsFocused() && gained > 0;

  useEffect(() => {
    if (!shown) return;
    device.tapLightly();
    arrival.setValue(0);
    const rise = Animated.timing(arrival, {
      toValue: 1,
      duration: motion.calm,
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    const timer = setTimeout(() => cache.setQueryData(XP_GAINED, 0), SHOWN_FOR_MS);
    return () => {
      rise.stop();
      clearTimeout(timer);
    };
  }, [shown, arrival, cache, device]);

  if (!shown) return null;
  const translateY = arrival.interpolate({
    inputRange: [0, 1],
    outputRange: [reducedMotion ? 0 : 16, 0],
  });
  return (
    <Animated.View role="status" style={{ opacity: arrival, transform: [{ translateY }] }}>
      <Badge tone="streak" label={t('xpGained', { xp: gained })} />
    </Animated.View>
  );
}
