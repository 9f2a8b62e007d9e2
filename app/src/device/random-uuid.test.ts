import { expect, test } from 'vitest';
import { createRandomUuid } from './random-uuid.web.ts';

const SAMPLE_COUNT = 200;
const VERSION_4_PATTERN = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

test('every id has the form of a version 4 UUID', () => {
  const ids = Array.from({ length: SAMPLE_COUNT }, createRandomUuid);

  expect(ids.filter((id) => !VERSION_4_PATTERN.test(id))).toEqual([]);
});

test('ids do not repeat', () => {
  const ids = Array.from({ length: SAMPLE_COUNT }, createRandomUuid);

  expect(new Set(ids).size).toBe(SAMPLE_COUNT);
});
