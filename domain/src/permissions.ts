import type { Role } from './vocabulary.ts';

export interface Viewer {
  id: string;
  orgId: string;
  role: Role;
  teamId: string | null;
  ledTeamIds: string[];
}

/** Something of one person's, and the team that it lies with. */
export interface Owned {
  userId: string;
  teamId: string | null;
}

export const leads = (viewer: Viewer, teamId: string | null) =>
  teamId !== null && viewer.ledTeamIds.includes(teamId);

export const belongsTo = (viewer: Viewer, teamId: string | null) =>
  teamId !== null && viewer.teamId === teamId;

export const administers = (viewer: Viewer, orgId: string) =>
  viewer.role === 'admin' && viewer.orgId === orgId;

export const ownsOrLeads = (viewer: Viewer, record: Owned) =>
  viewer.id === record.userId || leads(viewer, record.teamId);

export const mayReadUpdate = (viewer: Viewer, update: Owned & { shared: boolean }) =>
  ownsOrLeads(viewer, update) || (update.shared && belongsTo(viewer, update.teamId));

/** Timing, attendance, hours and kind of leave. */
export const maySeeAttendance = (viewer: Viewer, record: Owned & { orgId: string }) =>
  ownsOrLeads(viewer, record) || administers(viewer, record.orgId);

export const mayOverseeTeam = (viewer: Viewer, team: { id: string; orgId: string }) =>
  leads(viewer, team.id) || administers(viewer, team.orgId);
