import type { Intent } from '@standup/contract/assistant';
import type { Concept } from './concepts.ts';
import { COMPOUND_CONCEPTS, INTENT_RULES, OUT_OF_SCOPE, type Patterns } from './intent-rules.ts';

function matchesPattern(concepts: Set<string>, pattern: string): boolean {
  return pattern
    .split(' ')
    .every((condition) =>
      condition.startsWith('-')
        ? !concepts.has(condition.slice(1))
        : condition.split('|').some((concept) => concepts.has(concept)),
    );
}

function matchesAnyPattern(concepts: Set<string>, patterns: Patterns | string[]): boolean {
  return Object.values(patterns).some((pattern) => matchesPattern(concepts, pattern));
}

export function matchIntent(questionConcepts: Concept[]): Intent {
  const concepts = new Set<string>(questionConcepts);
  for (const [concept, patterns] of Object.entries(COMPOUND_CONCEPTS)) {
    if (matchesAnyPattern(concepts, patterns)) concepts.add(concept);
  }
  if (matchesAnyPattern(concepts, OUT_OF_SCOPE)) return 'unknown';

  const rule = INTENT_RULES.find(
    ({ strong, weak }) =>
      matchesAnyPattern(concepts, strong) ||
      (!concepts.has('unknownSubject') && matchesAnyPattern(concepts, weak)),
  );
  return rule?.intent ?? 'unknown';
}
