import type { RegionalSettings } from '@standup/contract/organisation';
import { hasAnyField } from '@standup/domain/changed-fields';
import { assertHolidayCalendar } from '../holidays/service.ts';
import { requireTimeZone } from '../schedules/service.ts';

export const REGIONAL_LABELS = {
  timezone: 'time zone',
  holidayCountry: 'holiday country',
  holidayRegion: 'holiday region',
};

export function hasRegionalChange(changes: Partial<RegionalSettings>): boolean {
  return hasAnyField(changes, ['timezone', 'holidayCountry', 'holidayRegion']);
}

export async function assertRegionalSettings(
  settings: Partial<RegionalSettings> & { timezone: string },
): Promise<void> {
  requireTimeZone(settings.timezone);
  await assertHolidayCalendar(settings.holidayCountry, settings.holidayRegion);
}
