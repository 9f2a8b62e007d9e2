/** The page's URL in a browser. A phone has none. */
export function usePageUrl(): string | null {
  return null;
}
