import type { HolidayCountry } from '@standup/contract/holidays';
import { type DateRange, isWithin } from '@standup/domain/calendar-date';
import { type HolidayRecord, readHolidayRecords, readRegionIndex } from '../../holiday-data.ts';

export interface HolidayCalendar {
  country: string;
  region: string | null;
}

/** Their national lists omit widely observed days, such as Easter Monday in the United Kingdom. */
const COUNTRIES_NEEDING_REGION = ['AU', 'CA', 'CH', 'DE', 'ES', 'GB'];

const countryNames = new Intl.DisplayNames('en-GB', { type: 'region' });
const collator = new Intl.Collator('en-GB');

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items.sort((first, second) => collator.compare(first.name, second.name));
}

function createCountry(code: string, regionNames: Record<string, string>): HolidayCountry {
  const regions = Object.entries(regionNames).map(([code, name]) => ({ code, name }));
  return {
    code,
    name: countryNames.of(code) ?? code,
    regions: sortByName(regions),
    needsRegion: COUNTRIES_NEEDING_REGION.includes(code),
  };
}

export async function listCountries(): Promise<HolidayCountry[]> {
  const entries = Object.entries(await readRegionIndex());
  return sortByName(entries.map((entry) => createCountry(...entry)));
}

export async function findCountry(countryCode: string | null): Promise<HolidayCountry | undefined> {
  const entry = Object.entries(await readRegionIndex()).find(([code]) => code === countryCode);
  return entry && createCountry(...entry);
}

function isInRegion(record: HolidayRecord, region: string | null): boolean {
  const { global, regions = [], excludedRegions = [] } = record;
  if (region === null) return global;
  return global ? !excludedRegions.includes(region) : regions.includes(region);
}

export async function listBundledHolidays({ country, region }: HolidayCalendar, range: DateRange) {
  const records = await readHolidayRecords(country);
  return records
    .filter((record) => isWithin(range, record.date) && isInRegion(record, region))
    .map(({ date, name }) => ({ date, name }));
}
