import type { DemoContext, DemoEvent } from '../seeder.ts';

export function listGameEvents(_context: DemoContext): DemoEvent[] {
  return [];
}
