import { readFile } from 'node:fs/promises';

// This module is one level below `data/`'s parent, as the release bundle is.
const DATA_DIRECTORY = new URL('../data/holidays/', import.meta.url);

export interface HolidayRecord {
  date: string;
  localName: string;
  name: string;
  countryCode: string;
  /** True for a national holiday, which applies everywhere except in `excludedRegions`. */
  global: boolean;
  excludedRegions?: string[];
  /** The regions that have the holiday, when `global` is false. */
  regions?: string[];
}

/** Country code to region code to region name. It has a key for every bundled country. */
type RegionIndex = Record<string, Record<string, string>>;

const contentByFileName = new Map<string, unknown>();

async function readJsonFile<Content>(fileName: string): Promise<Content> {
  if (!contentByFileName.has(fileName)) {
    const json = await readFile(new URL(fileName, DATA_DIRECTORY), 'utf8');
    contentByFileName.set(fileName, JSON.parse(json));
  }
  return contentByFileName.get(fileName) as Content;
}

export function readRegionIndex(): Promise<RegionIndex> {
  return readJsonFile('regions.json');
}

/** Every bundled year of a country. Empty when `countryCode` is not in the index. */
export async function readHolidayRecords(countryCode: string): Promise<HolidayRecord[]> {
  const isBundled = Object.hasOwn(await readRegionIndex(), countryCode);
  return isBundled ? readJsonFile(`${countryCode}.json`) : [];
}
