import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';

/** A team with a member and a lead, and two admins outside it, so that neither is a sole admin. */
export function createAttendanceTeam(server, otherPeople = {}, options = {}) {
  const admin = { role: 'admin', team: null };
  return server.createOrganisation(
    { member: {}, lead: { role: 'lead' }, admin, secondAdmin: admin, ...otherPeople },
    options,
  );
}

/** Posts an update at 09:05 UTC on each of `dates`, and leaves the clock there. */
export async function postOnDates(server, user, dates, fields = {}) {
  for (const date of dates) {
    server.clock.stoppedAt = Date.parse(`${date}T09:05:00Z`);
    await user.postUpdate(fields);
  }
}

export function enterLeave(editor, user, from, fields = {}) {
  return editor.api.leave.enter({
    id: randomUUID(),
    userId: user.id,
    from,
    to: from,
    kind: 'sick',
    ...fields,
  });
}

export function correctDay(editor, user, date, fields = {}) {
  return editor.api.corrections.correctDay({
    userId: user.id,
    date,
    status: 'present',
    hours: 8,
    reason: 'At a client site',
    ...fields,
  });
}

export function getDay(user, date, viewer = user) {
  return viewer.api.timesheets.getDay({ userId: user.id, date });
}

export async function getStreak(user) {
  return (await user.api.home.get()).streak;
}

export async function listNotifications(user, kind) {
  const { items } = await user.api.notifications.list({});
  return items.filter((item) => item.kind === kind);
}

export async function listAuditSummaries(server, orgId, action) {
  const events = await server.db
    .selectFrom('audit_events')
    .select('summary')
    .where('org_id', '=', orgId)
    .where('action', '=', action)
    .orderBy('id')
    .execute();
  return events.map(({ summary }) => summary);
}

export async function fetchCsvBytes(user, path, query) {
  const response = await user.fetch(`${path}?${new URLSearchParams(query)}`);
  if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Parses with another library than the one that writes the export. */
export function parseCsv(bytes) {
  return Papa.parse(bytes.toString('utf8'), { header: true, delimiter: ',', skipEmptyLines: true })
    .data;
}

export async function fetchCsvRows(user, path, query) {
  return parseCsv(await fetchCsvBytes(user, path, query));
}
