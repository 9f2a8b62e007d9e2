// Usage: npx tsx server/test/assistant-questions/measure.ts [--errors] FILE.jsonl...
import { parseArgs } from 'node:util';
import { evaluateQuestions } from './evaluate.ts';

const { values: options, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: { errors: { type: 'boolean' } },
});

function formatPercentage(fraction: number): string {
  return `${(100 * fraction).toFixed(1)}%`;
}

for (const path of paths) {
  const { questionCount, errors, accuracy, wrongAnswerRate } = evaluateQuestions(path);
  console.log(
    `${path}: ${questionCount - errors.length} of ${questionCount} correct ` +
      `(${formatPercentage(accuracy)}), ${formatPercentage(wrongAnswerRate)} wrong answers`,
  );
  for (const { text, expected, actual } of options.errors ? errors : []) {
    console.log(`  ${text}: expected ${expected}, got ${actual}`);
  }
}
