import { randomUUID } from 'node:crypto';

export const ADMIN = { role: 'admin', team: null };

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createWeekdayShifts(start: string, end: string) {
  return [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start, end }));
}

/** Resolves with the field errors of a request that must be rejected. */
export async function getFieldErrors(request: Promise<unknown>) {
  try {
    await request;
  } catch (error) {
    return error.data.fields;
  }
  throw new Error('Expected the request to be rejected');
}

/** Oldest first. */
export async function listAuditSummaries(admin, filter = {}) {
  const { items } = await admin.api.audit.list(filter);
  return items.map(({ summary }) => summary).reverse();
}

/** The statuses of the seven days up to the current work date, keyed by date. */
export async function getRecentStatuses(user) {
  const { recentDays } = await user.api.home.get();
  return Object.fromEntries(recentDays.map(({ date, status }) => [date, status]));
}
