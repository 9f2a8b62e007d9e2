export const ROLES = ['member', 'lead', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const PLANS = ['basic', 'pro'] as const;
export type Plan = (typeof PLANS)[number];

export const DAY_KINDS = [
  'outside_employment',
  'working_saturday',
  'holiday',
  'shift',
  'off',
] as const;
export type DayKind = (typeof DAY_KINDS)[number];

export const DAY_STATUSES = ['present', 'absent', 'off', 'holiday', 'leave', 'pending'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

export const TIMINGS = ['on_time', 'late'] as const;
export type Timing = (typeof TIMINGS)[number];

export const LEAVE_KINDS = ['annual', 'sick', 'unpaid', 'other'] as const;
export type LeaveKind = (typeof LEAVE_KINDS)[number];

/** The part of the day that is taken off. */
export const LEAVE_PARTS = ['full', 'morning', 'afternoon'] as const;
export type LeavePart = (typeof LEAVE_PARTS)[number];

export const FOCUS_STATES = ['open', 'done', 'carried'] as const;
export type FocusState = (typeof FOCUS_STATES)[number];

export const XP = { on_time: 10, late: 3, game: 5 } as const;
