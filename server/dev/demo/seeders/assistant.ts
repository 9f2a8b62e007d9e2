import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@standup/domain/time';
import { askQuestion } from '../../../src/features/assistant/service.ts';
import { DEMO_ACCOUNTS } from '../people.ts';
import type { DemoContext, DemoEvent } from '../seeder.ts';

const LEAD_QUESTIONS = ['Is anyone stuck?', 'what is kenji working on'];

/** Only the lead has a history, so that the other accounts open on the suggested questions. */
export function listAssistantEvents({ firstStartAt }: DemoContext): DemoEvent[] {
  return LEAD_QUESTIONS.map((text, index) => ({
    key: `assistant/${index}`,
    actor: DEMO_ACCOUNTS.lead,
    at: firstStartAt - DAY + index * MINUTE,
    run: (scope) => askQuestion(scope, { id: randomUUID(), text }),
  }));
}
