import type { DemoContext, DemoEvent } from '../seeder.ts';

export function listFeedEvents(_context: DemoContext): DemoEvent[] {
  return [];
}
