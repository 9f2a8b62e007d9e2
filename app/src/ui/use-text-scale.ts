import { useWindowDimensions } from 'react-native';

/** The factor by which the user's settings enlarge text, for sizing columns that hold text. */
export function useTextScale(): number {
  // `Text` has a `maxFontSizeMultiplier` of 2.
  return Math.min(useWindowDimensions().fontScale, 2);
}
