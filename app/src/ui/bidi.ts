const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_WORD = '[\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC]+';
/** Words separated by spaces, hyphens or Persian's zero-width non-joiner. */
const RIGHT_TO_LEFT_RUN = new RegExp(
  `${RIGHT_TO_LEFT_WORD}(?:[ \\u200C-]+${RIGHT_TO_LEFT_WORD})*`,
  'g',
);

/**
 * Keeps an English `text` in order when it contains Arabic or Hebrew. Without the marks, a name at
 * its start reverses the whole line, and a number after a name moves in front of it.
 */
export function isolateRightToLeft(text: string): string {
  return text.replace(RIGHT_TO_LEFT_RUN, (run) => LEFT_TO_RIGHT_MARK + run + LEFT_TO_RIGHT_MARK);
}

/** Joins the non-empty `details` into one line, such as "Product · London". */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return isolateRightToLeft(details.filter(Boolean).join(' · '));
}
