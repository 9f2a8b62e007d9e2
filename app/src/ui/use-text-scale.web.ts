const DEFAULT_ROOT_FONT_SIZE = 16;

/** React Native for Web always reports a `fontScale` of 1, and `Text` is sized in rem. */
export function useTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}
