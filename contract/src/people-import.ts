import { LIMITS } from '@standup/domain/limits';
import { ROLES } from '@standup/domain/vocabulary';
import { DEFAULT_WEEKLY_SHIFTS } from '@standup/domain/weekly-shifts';
import * as v from 'valibot';
import { noInput } from './fields.ts';
import { date, download } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';
import { weeklyShifts } from './shifts.ts';

/** These routes carry files, so the app calls them by path and not through the JSON client. */
export const PEOPLE_IMPORT_PATHS = {
  template: '/api/people-import/template.csv',
  preview: '/api/people-import/preview',
  commit: '/api/people-import',
} as const;

export const TEMPLATE_FILE_NAME = 'people-template.csv';

const UPLOAD = { ...ADMIN_ONLY, upload: { maxBytes: LIMITS.importBytes } };

const importOptions = v.object({
  /** How to read a date such as 01/02/2027 when the file's other dates do not show it. */
  dateOrder: v.optional(v.picklist(['day-first', 'month-first'])),
  /** For phone numbers without a calling code. The default is each person's holiday country. */
  phoneCountry: v.optional(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/, 'Use a code such as GB'))),
});
export type ImportOptions = v.InferOutput<typeof importOptions>;
export type DateOrder = NonNullable<ImportOptions['dateOrder']>;

const importInput = v.object({
  ...importOptions.entries,
  // A request with an empty body has no `bytes`.
  bytes: v.optional(v.instance(Uint8Array), () => new Uint8Array()),
});
export type ImportInput = v.InferOutput<typeof importInput>;

const optionalText = v.nullable(v.string());

const importRow = v.object({
  /** As a spreadsheet numbers it. */
  rowNumber: v.number(),
  status: v.picklist(['new', 'skipped', 'problem']),
  /** Why the row is skipped, or what its problems are. */
  messages: v.array(v.string()),
  name: v.string(),
  email: optionalText,
  phone: optionalText,
  role: v.picklist(ROLES),
  team: optionalText,
  location: optionalText,
  employeeId: optionalText,
  startDate: v.nullable(date),
});
export type ImportRow = v.InferOutput<typeof importRow>;

const importPreview = v.object({
  rows: v.array(importRow),
  newTeams: v.array(v.string()),
  /** The locations that problem rows name and that do not exist. */
  missingLocations: v.array(v.string()),
  ignoredColumns: v.array(v.string()),
  /** The file has dates that only `dateOrder` can decide. */
  usesDateOrder: v.boolean(),
  /** The file has phone numbers without a calling code. */
  usesPhoneCountry: v.boolean(),
});
export type ImportPreview = v.InferOutput<typeof importPreview>;

const importResult = v.object({
  addedCount: v.number(),
  skippedCount: v.number(),
  newTeamCount: v.number(),
  /** The added people for whose address the server has no e-mail or SMS channel. */
  uninvitedCount: v.number(),
});
export type ImportResult = v.InferOutput<typeof importResult>;

export const peopleImport = {
  template: route('GET', PEOPLE_IMPORT_PATHS.template, 'A CSV file to fill in', ADMIN_ONLY)
    .input(noInput)
    .output(download),
  preview: route('POST', PEOPLE_IMPORT_PATHS.preview, 'Check a CSV file of people', UPLOAD)
    .input(importInput)
    .output(importPreview),
  commit: route('POST', PEOPLE_IMPORT_PATHS.commit, 'Import a CSV file, all or nothing', UPLOAD)
    .input(
      v.object({
        ...importInput.entries,
        /** JSON in a query parameter, since the body is the file. */
        shifts: v.optional(
          v.pipe(v.string(), v.parseJson(undefined, 'Send the shifts as JSON'), weeklyShifts),
          JSON.stringify(DEFAULT_WEEKLY_SHIFTS),
        ),
      }),
    )
    .output(importResult),
};
