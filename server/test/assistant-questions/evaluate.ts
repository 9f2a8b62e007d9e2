import { readFileSync } from 'node:fs';
import { parseQuestion } from '../../src/features/assistant/matcher/parse-question.ts';

const MEMBER_NAMES = [
  'Priya Nair',
  'Tom Brennan',
  'Siobhán O’Connor',
  'Anil Deshpande',
  'Rahul Verma',
  'Will Turner',
  'May Chen',
  'Mark Evans',
];

/** A Tuesday, and a team whose members' names include ordinary words. */
export const QUESTION_CONTEXT = {
  localDate: '2027-01-12',
  workDate: '2027-01-12',
  teams: [
    {
      id: 'core',
      name: 'Core',
      members: MEMBER_NAMES.map((name) => ({ id: name, name, teamId: 'core' })),
    },
  ],
};

/** Runs the matcher on a file with one `{ text, intent }` object per line. */
export function evaluateQuestions(path: string | URL) {
  const results = readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => {
      const { text, intent } = JSON.parse(line);
      return { text, expected: intent, actual: parseQuestion(text, QUESTION_CONTEXT).intent };
    });
  const errors = results.filter(({ expected, actual }) => actual !== expected);
  const wrongAnswers = errors.filter(({ actual }) => actual !== 'unknown');
  return {
    questionCount: results.length,
    errors,
    accuracy: 1 - errors.length / results.length,
    wrongAnswerRate: wrongAnswers.length / results.length,
  };
}
