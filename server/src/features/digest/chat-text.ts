/**
 * Slack asks for at most 4,000 characters, Rocket.Chat's default limit is 5,000 and Mattermost's is
 * 16,383. A limit in UTF-8 bytes holds however each of them counts characters.
 */
export const MAX_MESSAGE_BYTES = 4000;

/** Escaping grows a code point to at most five bytes, so 700 of them always fit in a message. */
const LINE_CHUNK = /.{1,700}(?=\s|$)|.{1,700}/gsu;

const ZERO_WIDTH_SPACE = '\u200b';

/**
 * Slack's mentions and links are written in angle brackets, which entities disable. Mattermost and
 * Rocket.Chat also parse `@name` and Markdown, and the three share no escape character, so a
 * zero-width space breaks up mentions, `[label](url)` links and code fences.
 */
export function escapeChatText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replace(/@|\](?=[(:])|`(?=`)/g, `$&${ZERO_WIDTH_SPACE}`);
}

/** Splits `line`, at a space where there is one, into chunks that fit a message once escaped. */
export function splitLongLine(line: string): string[] {
  return line.match(LINE_CHUNK) ?? [];
}

function joinWithinLimit(parts: string[], separator: string): string[] {
  const groups: string[] = [];
  for (const part of parts) {
    const lastGroup = groups.at(-1);
    if (lastGroup && Buffer.byteLength(lastGroup + separator + part) <= MAX_MESSAGE_BYTES) {
      groups[groups.length - 1] = lastGroup + separator + part;
    } else {
      groups.push(part);
    }
  }
  return groups;
}

/** Packs paragraphs of lines into messages. A paragraph is split only if it exceeds a message. */
export function packMessages(paragraphs: string[][]): string[] {
  const parts = paragraphs.flatMap((lines) => joinWithinLimit(lines, '\n'));
  return joinWithinLimit(parts, '\n\n');
}
