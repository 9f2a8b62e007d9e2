import type { OpenBlocker } from '@standup/contract/blockers';
import { leads, mayReadUpdate, ownsOrLeads, type Viewer } from '@standup/domain/permissions';
import type { ActorScope } from '../../http/context.ts';
import { notFound, reachable } from '../../refusal.ts';
import {
  findHolder,
  findOpenOfPerson,
  findOpenOfTeam,
  type OpenBlockerRow,
  saveResolution,
} from './store.ts';

export async function setBlockerStatus(
  { db, actor, now }: ActorScope,
  id: string,
  status: 'open' | 'resolved',
): Promise<void> {
  reachable(await findHolder(db, id), (holder) => ownsOrLeads(actor, holder));
  await saveResolution(db, id, status === 'resolved' ? new Date(now) : null);
}

function presentOpenBlocker(viewer: Viewer, row: OpenBlockerRow): OpenBlocker {
  return {
    id: row.id,
    text: row.text,
    status: 'open',
    raisedAt: row.raisedAt.toISOString(),
    person: { id: row.userId, name: row.name },
    updateId: mayReadUpdate(viewer, row) ? row.updateId : null,
  };
}

export async function listOwnOpenBlockers({ db, actor }: ActorScope): Promise<OpenBlocker[]> {
  const rows = await findOpenOfPerson(db, { userId: actor.id });
  return rows.map((row) => presentOpenBlocker(actor, row));
}

export async function listTeamOpenBlockers(
  { db, actor }: ActorScope,
  teamId: string,
): Promise<OpenBlocker[]> {
  if (!leads(actor, teamId)) throw notFound();
  const rows = await findOpenOfTeam(db, { teamId });
  return rows.map((row) => presentOpenBlocker(actor, row));
}
