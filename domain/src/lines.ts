// A hyphen or number is a marker only where it cannot be the text itself, as in "-5%" or "1.5 days".
const LIST_MARKERS =
  /^(?:\s*(?:[•‣◦▪●·]|[-*+–—](?=\s|\p{L}|$)|\(?\d{1,3}[.)](?=\s|\p{L}{2}|$)|\[[ xX]?\](?=\s|$)))+/u;

const SAYS_NONE =
  /^(?:none|no|nope|nil|n\/?a|nothing|not blocked|no (?:blockers?|blocks?|issues?|impediments?))(?: (?:today|so far|for now|right now|at the moment|currently|yet))?$|^[-–—.]*$/;

/** What two lines share when they say the same thing. */
export function lineKey(line: string): string {
  return line.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/[.!]$/, '').trim();
}

const LINE_BREAKS = /[\r\n\u2028\u2029]+/;

function removeListMarker(line: string): string {
  return line.replace(LIST_MARKERS, '').trim();
}

export function getFirstLine(field: string): string {
  return field.split(LINE_BREAKS).map(removeListMarker).find(Boolean) ?? '';
}

/** The distinct lines of a field, without bullets or list numbers. */
export function linesOf(field: string): string[] {
  const lines = new Map<string, string>();
  for (const line of field.split(LINE_BREAKS).map(removeListMarker)) {
    const key = lineKey(line);
    if (key && !lines.has(key)) lines.set(key, line);
  }
  return [...lines.values()];
}

/** The lines of the Blockers field, less those that only say that there are none. */
export function blockerLinesOf(field: string): string[] {
  return linesOf(field).filter((line) => !SAYS_NONE.test(lineKey(line)));
}

/** Adds lines below what is typed, leaving out those that it already has. */
export function withLines(field: string, lines: string[]): string {
  const typed = new Set(linesOf(field).map(lineKey));
  const added = lines.filter((line) => !typed.has(lineKey(line)));
  return added.length === 0 ? field : [field.trimEnd(), ...added].filter(Boolean).join('\n');
}
