import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSession } from '../../data/session.ts';
import { useDevice } from '../../device/device.ts';
import { Badge } from '../../ui/badge.tsx';
import { SlideIn } from '../../ui/slide-in';
import { useReducedMotion } from '../../ui/use-reduced-motion.ts';
import { XP_GAINED } from './queries.ts';
import { useStrings } from './strings.ts';

const DISPLAY_DURATION_MS = 8000;

/** Rises above the total once the server has confirmed a post. */
export function XpGained() {
  const t = useStrings();
  const { cache } = useSession();
  const device = useDevice();
  const isMotionReduced = useReducedMotion();
  const gainedXp = useQuery<number>({ queryKey: XP_GAINED, queryFn: skipToken }).data ?? 0;
  const isVisible = useIsFocused() && gainedXp > 0;

  useEffect(() => {
    if (!isVisible) return;
    device.tapLightly();
    const timer = setTimeout(() => cache.setQueryData(XP_GAINED, 0), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, cache, device]);

  if (!isVisible) return null;
  return (
    <View role="status">
      <SlideIn distance={isMotionReduced ? 0 : 16}>
        <Badge tone="streak" label={t('xpGained', { xp: gainedXp })} />
      </SlideIn>
    </View>
  );
}
