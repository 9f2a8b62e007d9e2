import type { DemoContext, DemoEvent } from '../seeder.ts';

export function listAttendanceEvents(_context: DemoContext): DemoEvent[] {
  return [];
}
