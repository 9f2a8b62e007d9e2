import type { DemoContext, DemoEvent } from '../seeder.ts';

export function listAssistantEvents(_context: DemoContext): DemoEvent[] {
  return [];
}
