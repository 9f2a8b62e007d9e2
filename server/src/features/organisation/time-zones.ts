import type { TimeZone } from '@standup/contract/organisation';
import { utcDateOf } from '@standup/domain/calendar-date';
import type { Instant } from '@standup/domain/time';

/** ICU lists a zone under its first name. The values are the current names from IANA's zone.tab. */
const RENAMED_ZONES: Partial<Record<string, string>> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Catamarca': 'America/Argentina/Catamarca',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Godthab': 'America/Nuuk',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Jujuy': 'America/Argentina/Jujuy',
  'America/Louisville': 'America/Kentucky/Louisville',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};

function formatZoneName(timeZone: string, style: 'longGeneric' | 'longOffset', now: Instant) {
  const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: style }).formatToParts(now);
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

function describeTimeZones(now: Instant): TimeZone[] {
  const names = Intl.supportedValuesOf('timeZone').map((name) => RENAMED_ZONES[name] ?? name);
  return [...new Set([...names, 'UTC'])].sort().map((name) => ({
    name,
    description: formatZoneName(name, 'longGeneric', now),
    offset: formatZoneName(name, 'longOffset', now).replace('GMT', 'UTC'),
  }));
}

// Building the list constructs over 800 formatters, so it is cached for each UTC date.
let cache: { date: string; timeZones: TimeZone[] } | undefined;

export function listTimeZones(now: Instant): TimeZone[] {
  const date = utcDateOf(now);
  if (cache?.date !== date) cache = { date, timeZones: describeTimeZones(now) };
  return cache.timeZones;
}
