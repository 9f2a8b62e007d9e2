import { useWindowDimensions } from 'react-native';

const LAYOUTS = [
  { from: 1200, navigation: 'sidebar', listWidth: 360 },
  { from: 840, navigation: 'rail', listWidth: 320 },
] as const;
const NARROW = { navigation: 'tabs', listWidth: 280 } as const;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const { navigation, listWidth } = LAYOUTS.find(({ from }) => width >= from) ?? NARROW;
  return { navigation, listWidth, twoPanes: width >= 600 && height >= 480, wide: width >= 840 };
}
