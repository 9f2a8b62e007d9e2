import fc from 'fast-check';
import { expect, test } from 'vitest';
import { escapeChatText, MAX_MESSAGE_BYTES } from './chat-text.ts';
import { formatChatMessages, MAX_CHAT_MESSAGES } from './format.ts';

const FEED_URL = 'https://standup.example/feed';

function formatMessages(finishedTexts, name = 'Asha') {
  const updates = finishedTexts.map((finished) => ({
    author: { name },
    finished,
    next: '',
    focusDone: [],
    focusCarried: [],
    blockerItems: [],
  }));
  return formatChatMessages({ title: name, feedUrl: FEED_URL, updates });
}

test('no text or name produces a mention or a labelled link', () => {
  const unit = fc.constantFrom('@', 'all', '<!channel>', '<@U1>', '&#64;', '[a]', '(b)', ' ', '\n');
  fc.assert(
    fc.property(fc.string({ unit }), fc.string({ unit }), (finished, name) => {
      expect(formatMessages([finished], name).join('\n')).not.toMatch(/[<>]|@\w|&#|\]\(/);
    }),
  );
});

test('no message exceeds the size limit', () => {
  const finishedText = fc
    .tuple(fc.constantFrom('&', '@', '😀', 'é', 'word '), fc.nat(2000))
    .map(([unit, count]) => unit.repeat(count));
  fc.assert(
    fc.property(fc.array(finishedText, { maxLength: 4 }), (finishedTexts) => {
      for (const message of formatMessages(finishedTexts)) {
        expect(Buffer.byteLength(message)).toBeLessThanOrEqual(MAX_MESSAGE_BYTES);
      }
    }),
  );
});

test('a digest that spans several messages loses no text', () => {
  const messages = formatMessages(Array(3).fill('😀'.repeat(2000)));

  expect(messages.join('').match(/😀/gu)).toHaveLength(6000);
});

test('a digest over the message count limit ends with a link to the rest', () => {
  const messages = formatMessages(Array(40).fill('x'.repeat(2000)));

  expect(messages).toHaveLength(MAX_CHAT_MESSAGES);
  expect(messages.at(-1)).toBe(`The rest is too long for chat. Read it at ${FEED_URL}`);
});

test('a code fence is broken up', () => {
  expect(escapeChatText('```')).not.toContain('``');
});
