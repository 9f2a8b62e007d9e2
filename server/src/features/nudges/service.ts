import type { Board, BoardRow } from '@standup/contract/board';
import type { Nudge } from '@standup/contract/nudges';
import { BOARD_GROUPS } from '@standup/domain/board-group';
import { isUpdateOverdue } from '@standup/domain/nudge';
import { leads } from '@standup/domain/permissions';
import { transact } from '../../db/transaction.ts';
import type { ActorScope } from '../../http/context.ts';
import { notFound, reachable, Refusal } from '../../refusal.ts';
import { getBoard } from '../board/service.ts';
import { deliverNotices } from '../notifications/service.ts';
import { datesAround } from '../schedules/service.ts';
import { findNudges, insertNudges } from './store.ts';

async function getLedBoard(scope: ActorScope, teamId: string): Promise<Board> {
  if (!leads(scope.actor, teamId)) throw notFound();
  return getBoard(scope, teamId);
}

function createNudges(outerScope: ActorScope, rows: BoardRow[]): Promise<Nudge[]> {
  return transact(outerScope, async (scope) => {
    const nudges = await insertNudges(scope.db, rows);
    await deliverNotices(
      scope,
      nudges.map(({ userId, workDate }) => ({
        kind: 'nudge',
        userId,
        actorId: scope.actor.id,
        subjectId: userId,
        date: workDate,
      })),
    );
    return nudges;
  });
}

export async function listNudges({ db, actor, now }: ActorScope, teamId: string): Promise<Nudge[]> {
  if (!leads(actor, teamId)) throw notFound();
  return findNudges(db, { teamId, from: datesAround(now).from });
}

export async function nudgeOverdueMembers(scope: ActorScope, teamId: string): Promise<Nudge[]> {
  const { notPosted } = await getLedBoard(scope, teamId);
  const overdueRows = notPosted.filter((row) => isUpdateOverdue(row, scope.now));
  return createNudges(scope, overdueRows);
}

export async function nudgeMember(
  scope: ActorScope,
  teamId: string,
  userId: string,
): Promise<Nudge[]> {
  const board = await getLedBoard(scope, teamId);
  const rows = BOARD_GROUPS.flatMap((group) => board[group]);
  const row = reachable(rows.find((candidate) => candidate.userId === userId));
  if (!isUpdateOverdue(row, scope.now)) {
    throw new Refusal(409, 'NOT_OVERDUE', `${row.name} has no overdue update`);
  }

  const nudges = await createNudges(scope, [row]);
  if (nudges.length === 0) {
    throw new Refusal(409, 'NUDGE_LIMIT', `${row.name} can't be nudged any more today`);
  }
  return nudges;
}
