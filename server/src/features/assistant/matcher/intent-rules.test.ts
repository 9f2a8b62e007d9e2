import { expect, test } from 'vitest';
import {
  evaluateQuestions,
  QUESTION_CONTEXT,
} from '../../../../test/assistant-questions/evaluate.ts';
import { DERIVED_CONCEPTS } from './concepts.ts';
import { COMPOUND_CONCEPTS, INTENT_RULES, OUT_OF_SCOPE } from './intent-rules.ts';
import { parseQuestion } from './parse-question.ts';
import { VOCABULARY } from './vocabulary.ts';

const QUESTIONS_DIRECTORY = new URL('../../../../test/assistant-questions/', import.meta.url);

const PATTERNS = [{ intent: 'unknown', strong: OUT_OF_SCOPE }, ...INTENT_RULES].flatMap(
  ({ intent, strong, weak }) =>
    Object.entries({ ...strong, ...weak }).map(([example, pattern]) => ({
      intent,
      example,
      pattern,
    })),
);

test.each(PATTERNS)('the example $example has the intent $intent', ({ example, intent }) => {
  expect(parseQuestion(example, QUESTION_CONTEXT).intent).toBe(intent);
});

test('every concept in a pattern is defined', () => {
  const definedConcepts = [
    ...Object.keys({ ...VOCABULARY, ...COMPOUND_CONCEPTS }),
    ...DERIVED_CONCEPTS,
  ];
  const patterns = [
    ...PATTERNS.map(({ pattern }) => pattern),
    ...Object.values(COMPOUND_CONCEPTS).flat(),
  ];

  const usedConcepts = patterns.flatMap((pattern) => pattern.match(/\w+/g));

  expect(usedConcepts.filter((concept) => !definedConcepts.includes(concept))).toEqual([]);
});

test.each([
  ['development', 0.98],
  ['held-out', 0.98],
  ['idiomatic', 0.98],
  ['everyday', 0.98],
  ['borderline', 0.93],
])('accuracy on the %s questions is at least %f', (setName, minAccuracy) => {
  const { accuracy, errors } = evaluateQuestions(new URL(`${setName}.jsonl`, QUESTIONS_DIRECTORY));

  expect(accuracy, JSON.stringify(errors, null, 2)).toBeGreaterThanOrEqual(minAccuracy);
});
