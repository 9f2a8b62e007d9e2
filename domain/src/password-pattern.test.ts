import { expect, test } from 'vitest';
import { isRepeatOrSequence } from './password-pattern.ts';

test.each(['111111111111', 'qwertyqwerty', '1234567890123', 'abcdefghijkl', 'qwertyuiopas'])(
  '%s is a repeat or a sequence',
  (password) => {
    expect(isRepeatOrSequence(password)).toBe(true);
  },
);

test.each(['seven otters on a raft', 'abc 111 lantern'])('%s is neither', (password) => {
  expect(isRepeatOrSequence(password)).toBe(false);
});
