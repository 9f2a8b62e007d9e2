import type { DemoContext, DemoEvent } from '../seeder.ts';

export function listAdminEvents(_context: DemoContext): DemoEvent[] {
  return [];
}
