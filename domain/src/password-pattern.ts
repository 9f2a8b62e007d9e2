const REPEATED_GROUP = /^([a-z\d]{1,8})\1+$/;
const SEQUENCES = [
  '0123456789'.repeat(3),
  '9876543210'.repeat(3),
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
];

/** The dictionary of common passwords omits repeats and sequences. `password` is in lower case. */
export function isRepeatOrSequence(password: string): boolean {
  return REPEATED_GROUP.test(password) || SEQUENCES.some((text) => text.includes(password));
}
