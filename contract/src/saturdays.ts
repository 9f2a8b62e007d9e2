import { isSaturday, SATURDAY_ORDINALS } from '@standup/domain/saturday-pattern';
import { isAllowedShift } from '@standup/domain/shift';
import * as v from 'valibot';
import { calendarChange } from './calendar.ts';
import { calendarDate, id, wallTime } from './fields.ts';
import { date, listOf, named, shift, uuid } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';
import { OVERNIGHT_END_MESSAGE } from './shifts.ts';

export const SATURDAY_PERIODS = ['upcoming', 'past'] as const;
export type SaturdayPeriod = (typeof SATURDAY_PERIODS)[number];

/** Every Saturday of two calendar years. */
const MAX_DATES = 105;

/** With neither id, a record covers the whole organisation. */
const audience = v.object({ locationId: v.nullish(id, null), teamId: v.nullish(id, null) });
export type SaturdayAudience = v.InferOutput<typeof audience>;

const pattern = v.variant('kind', [
  v.object({
    kind: v.literal('monthly'),
    ordinals: v.pipe(
      v.array(v.picklist(SATURDAY_ORDINALS)),
      v.maxLength(SATURDAY_ORDINALS.length, 'Name each Saturday of the month at most once'),
    ),
  }),
  v.object({
    kind: v.literal('weekly'),
    intervalWeeks: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(52)),
  }),
]);

const previewInput = v.object({
  ...audience.entries,
  pattern,
  from: calendarDate,
  to: calendarDate,
});
export type SaturdayPreviewInput = v.InferOutput<typeof previewInput>;

const previewItem = v.object({
  date,
  /** Set when anyone covered has a holiday. It names the locations if not all of them have it. */
  holidayName: v.nullable(v.string()),
  isAlreadyAdded: v.boolean(),
});
export type SaturdayPreviewItem = v.InferOutput<typeof previewItem>;

const saturdayShift = v.pipe(
  v.object({ start: wallTime, end: wallTime }),
  v.check((times) => isAllowedShift(times), OVERNIGHT_END_MESSAGE),
);

export const newSaturdays = v.object({
  ...audience.entries,
  dates: v.pipe(
    v.array(v.pipe(calendarDate, v.check(isSaturday, 'Choose a Saturday'))),
    v.nonEmpty('Choose at least one Saturday'),
    v.maxLength(MAX_DATES, `Add at most ${MAX_DATES} Saturdays at once`),
  ),
  /** Null gives each person their usual hours. */
  shift: v.nullish(saturdayShift, null),
});
export type NewSaturdays = v.InferOutput<typeof newSaturdays>;

const workingSaturday = v.object({
  id: uuid,
  date,
  location: v.nullable(named),
  team: v.nullable(named),
  shift: v.nullable(shift),
});
export type WorkingSaturday = v.InferOutput<typeof workingSaturday>;

const saturdayChange = v.object({ ...calendarChange.entries, count: v.number() });
export type SaturdayChange = v.InferOutput<typeof saturdayChange>;

export const saturdays = {
  list: route('GET', '/api/saturdays', 'Working Saturdays, nearest to today first', ADMIN_ONLY)
    .input(
      v.object({
        period: v.optional(v.picklist(SATURDAY_PERIODS), 'upcoming'),
        /** The id of the previous page's last record. */
        after: v.optional(id),
      }),
    )
    .output(v.object({ today: date, items: v.array(workingSaturday), more: v.boolean() })),
  preview: route(
    'POST',
    '/api/saturdays/preview',
    "A pattern's dates and their holidays",
    ADMIN_ONLY,
  )
    .input(previewInput)
    .output(listOf(previewItem)),
  add: route('POST', '/api/saturdays', 'Add working Saturdays, or change their hours', ADMIN_ONLY)
    .input(newSaturdays)
    .output(saturdayChange),
  remove: route('POST', '/api/saturdays/{id}/remove', 'Remove one, or all from it on', ADMIN_ONLY)
    .input(v.object({ id, includeLater: v.optional(v.boolean(), false) }))
    .output(saturdayChange),
};
