type NamePatterns = [name: string, pattern: RegExp][];

// The first match wins: Edge also sends "Chrome", and Chrome also sends "Safari".
const BROWSERS: NamePatterns = [
  ['Edge', /Edg(A|iOS)?\//],
  ['Opera', /OPR\//],
  ['Samsung Internet', /SamsungBrowser\//],
  ['Firefox', /Firefox\/|FxiOS\//],
  ['Chrome', /Chrome\/|CriOS\//],
  ['Safari', /Safari\//],
];

// The phone app sends the default of the platform's HTTP client: CFNetwork or OkHttp.
const PLATFORMS: NamePatterns = [
  ['iOS', /iPhone|iPad|CFNetwork\//],
  ['Android', /Android|okhttp\//],
  ['Windows', /Windows/],
  ['macOS', /Macintosh/],
  ['ChromeOS', /CrOS/],
  ['Linux', /Linux/],
];

function findName(patterns: NamePatterns, userAgent: string): string | null {
  return patterns.find(([, pattern]) => pattern.test(userAgent))?.[0] ?? null;
}

/** Labels a session in the device list. The client sets `userAgent`, so it proves nothing. */
export function parseUserAgent(userAgent: string) {
  return { browser: findName(BROWSERS, userAgent), platform: findName(PLATFORMS, userAgent) };
}
