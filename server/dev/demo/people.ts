import type { WallTime } from '@standup/domain/time';
import type { Role } from '@standup/domain/vocabulary';
import type { Discipline } from './update-texts.ts';

export const DEMO_PASSWORD = 'demo-standup-2027';

export interface DemoPerson {
  name: string;
  team: 'Product' | 'Platform' | 'Studio';
  discipline: Discipline;
  start: WallTime;
  end: WallTime;
  role?: Role;
  location?: 'London' | 'Bengaluru';
  phone?: string;
  /** Works four days a week, and not on the weekday of the first start. */
  partTime?: true;
}

const EARLY_SHIFT = { start: '07:30', end: '15:30' };
const REGULAR_SHIFT = { start: '08:00', end: '16:00' };
const LATE_SHIFT = { start: '10:00', end: '18:00' };
const LONDON = { team: 'Platform', location: 'London', start: '09:00', end: '17:00' } as const;
const BENGALURU = {
  team: 'Platform',
  location: 'Bengaluru',
  start: '10:00',
  end: '18:30',
} as const;

const people = {
  maya: {
    name: 'Maya Lindqvist',
    team: 'Product',
    discipline: 'mobile',
    ...LATE_SHIFT,
    phone: '+12025550142',
  },
  daniel: {
    name: 'Daniel Okafor',
    team: 'Product',
    discipline: 'management',
    ...REGULAR_SHIFT,
    role: 'lead',
  },
  sofia: { name: 'Sofía Herrera', team: 'Product', discipline: 'design', ...REGULAR_SHIFT },
  kenji: { name: 'Kenji Watanabe', team: 'Product', discipline: 'backend', ...EARLY_SHIFT },
  amara: { name: 'Amara Diallo', team: 'Product', discipline: 'quality', ...REGULAR_SHIFT },
  tom: { name: 'Tom Brennan', team: 'Product', discipline: 'mobile', ...EARLY_SHIFT },
  leila: { name: 'Leila Haddad', team: 'Product', discipline: 'backend', ...REGULAR_SHIFT },
  marek: { name: 'Marek Dvořák', team: 'Product', discipline: 'quality', ...REGULAR_SHIFT },
  chloe: {
    name: 'Chloé Martin',
    team: 'Product',
    discipline: 'design',
    ...REGULAR_SHIFT,
    partTime: true,
  },

  priya: { name: 'Priya Nair', discipline: 'management', ...BENGALURU, role: 'lead' },
  arjun: { name: 'Arjun Mehta', discipline: 'infrastructure', ...BENGALURU },
  farah: { name: 'Farah Siddiqui', discipline: 'backend', ...BENGALURU },
  grace: { name: 'Grace Whitfield', discipline: 'management', ...LONDON, role: 'admin' },
  oliver: { name: 'Oliver Adeyemi', discipline: 'infrastructure', ...LONDON },
  noor: {
    name: 'Noor Rahman',
    discipline: 'infrastructure',
    ...LONDON,
    start: '22:00',
    end: '06:00',
  },

  ben: { name: 'Ben Carter', team: 'Studio', discipline: 'design', ...LATE_SHIFT },
  ines: {
    name: 'Inês Moreira',
    team: 'Studio',
    discipline: 'management',
    ...REGULAR_SHIFT,
    role: 'lead',
  },
  yusuf: {
    name: 'Yusuf Demir',
    team: 'Studio',
    discipline: 'mobile',
    ...REGULAR_SHIFT,
    role: 'admin',
  },
} satisfies Record<string, DemoPerson>;

export type DemoUserKey = keyof typeof people;
export const DEMO_PEOPLE: Record<DemoUserKey, DemoPerson> = people;
export const DEMO_USER_KEYS = Object.keys(people) as DemoUserKey[];

/** Studio is the basic organisation's only team. Product and Platform are the pro one's. */
export const TEAM_LEADS = { Product: 'daniel', Platform: 'priya', Studio: 'ines' } as const;

/** The accounts that the dev server prints. */
export const DEMO_ACCOUNTS = {
  member: 'maya',
  lead: 'daniel',
  admin: 'grace',
  basic: 'ben',
} as const;

export function isInBasicOrganisation(key: DemoUserKey): boolean {
  return DEMO_PEOPLE[key].team === 'Studio';
}

export function getDemoEmail(key: DemoUserKey): string {
  return `${key}@${isInBasicOrganisation(key) ? 'fern' : 'harbour'}.example`;
}
