import type { DemoContext, DemoEvent } from '../seeder.ts';

export function listNoteEvents(_context: DemoContext): DemoEvent[] {
  return [];
}
