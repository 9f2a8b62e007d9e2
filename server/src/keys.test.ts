import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decryptText, encryptText } from './keys.ts';

const settings = { secret: 'a server secret for these tests only' };

test('decryption returns the plaintext', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (plaintext) => {
      expect(decryptText(settings, 'test', encryptText(settings, 'test', plaintext))).toBe(
        plaintext,
      );
    }),
  );
});

test('each encryption of one plaintext differs', () => {
  expect(encryptText(settings, 'test', 'text')).not.toBe(encryptText(settings, 'test', 'text'));
});

test('another purpose does not decrypt', () => {
  expect(() => decryptText(settings, 'other', encryptText(settings, 'test', 'text'))).toThrow();
});
