import type { DemoContext, DemoEvent } from '../seeder.ts';

export function listAccountEvents(_context: DemoContext): DemoEvent[] {
  return [];
}
