import type { DemoContext, DemoEvent } from '../seeder.ts';

export function listCalendarEvents(_context: DemoContext): DemoEvent[] {
  return [];
}
