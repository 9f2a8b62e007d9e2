import type { DemoContext, DemoEvent } from '../seeder.ts';

export function listTaskEvents(_context: DemoContext): DemoEvent[] {
  return [];
}
