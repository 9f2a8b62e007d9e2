import { randomUUID } from 'node:crypto';
import type { Posted, Update, UpdateWriting } from '@standup/contract/updates';
import { planBlockers } from '@standup/domain/blocker-plan';
import { addDays } from '@standup/domain/calendar-date';
import { planFocus } from '@standup/domain/focus-plan';
import { LIMITS } from '@standup/domain/limits';
import { nextWorkingDay, type Schedule } from '@standup/domain/schedule';
import { isLocked } from '@standup/domain/settlement';
import { creditFor } from '@standup/domain/submission';
import { DAY, type Instant } from '@standup/domain/time';
import { applyEdit, applySecondPost, textOf } from '@standup/domain/update-text';
import { workDayAt } from '@standup/domain/work-day';
import type { ActorScope } from '../../http/context.ts';
import { notFound, reachable, Refusal } from '../../refusal.ts';
import { ledgerSince, settleSubmission } from '../attendance/service.ts';
import { notifyLead } from '../notifications/service.ts';
import { once } from '../replays/service.ts';
import { presentPosting } from './present.ts';
import { getUpdate, readableUpdate } from './service.ts';
import {
  findWritingState,
  type NewSubmission,
  saveUpdate,
  type StoredUpdate,
  type WritingState,
} from './store.ts';

interface Writing {
  state: WritingState;
  schedule: Schedule;
  marks: UpdateWriting['focus'];
  submissions: NewSubmission[];
}

async function writingState({ db, actor }: ActorScope, date: string): Promise<WritingState> {
  const [state] = await findWritingState(db, { userId: actor.id, date });
  return reachable(state);
}

function createTextVersion(input: UpdateWriting, receivedAt: Instant) {
  return {
    viaVoice: input.viaVoice,
    writtenAt: receivedAt - input.queuedMs,
    deviceId: input.deviceId ?? null,
    ...textOf(input),
  };
}

/** Stores an update with the focus items and blockers that its lines make. */
async function storeUpdate(
  scope: ActorScope,
  update: StoredUpdate,
  { state, schedule, marks, submissions }: Writing,
) {
  const { id, workDate, next, blockers } = update;
  const blockerPlan = planBlockers(
    state.blockerRecords,
    { id, blockers, listedIds: update.blockerIds },
    randomUUID,
  );
  const forDate = nextWorkingDay(schedule, workDate) ?? addDays(workDate, 1);
  const focusPlan = planFocus(
    state.focusItems,
    { updateId: id, workDate, forDate, next, marks },
    randomUUID,
  );
  await saveUpdate(
    scope.db,
    { ...update, blockerIds: blockerPlan.ids },
    { submissions, focusPlan, blockerPlan },
  );
}

/** A queued post that was submitted before sharing was turned on stays private. */
function wasSharingOnAtSubmit(
  { teamShares, sharingChangedAt }: WritingState,
  postedAt: Instant,
): boolean {
  return teamShares && postedAt >= (sharingChangedAt ?? 0);
}

export function postUpdate(outer: ActorScope, input: UpdateWriting): Promise<Posted> {
  // The update's own id marks a replay, so that callers without a write id are as safe.
  return once(outer, { action: 'updates.post', writeId: input.id }, async (scope) => {
    const { actor, now } = scope;
    if (input.queuedMs > LIMITS.queuedPostDays * DAY) {
      throw new Refusal(
        400,
        'TOO_OLD',
        `An update that waited over ${LIMITS.queuedPostDays} days cannot be posted`,
      );
    }
    const times = { postedAt: now - input.queuedMs, receivedAt: now };
    const ledger = await ledgerSince(scope, actor.id, times.postedAt);
    const day = workDayAt(ledger, times.postedAt);
    const credit = creditFor(times, day, {
      allowanceMinutes: ledger.allowanceMinutes,
      locked: isLocked(ledger, day.date),
    });
    const submission = { id: input.id, date: day.date, credit, ...times };

    const state = await writingState(scope, day.date);
    const written = createTextVersion(input, now);
    const { teamId } = ledger.recorded[day.date] ?? ledger;
    const update: StoredUpdate = state.update
      ? applySecondPost(state.update, written, { editable: now < day.closesAt })
      : {
          id: input.id,
          userId: actor.id,
          teamId,
          workDate: day.date,
          shared: teamId === ledger.teamId && wasSharingOnAtSubmit(state, times.postedAt),
          blockerIds: [],
          revision: 1,
          otherTexts: [],
          ...written,
        };
    await storeUpdate(scope, update, {
      state,
      schedule: ledger,
      marks: input.focus,
      submissions: [submission],
    });

    const before = ledger.recorded[day.date];
    const after = (await settleSubmission(scope, ledger, submission)) ?? before;
    if (after?.deviceTimeInDoubt && !before?.deviceTimeInDoubt) {
      await notifyLead(scope, update.teamId, {
        kind: 'device_time_in_doubt',
        subjectId: actor.id,
        date: day.date,
      });
    }
    return {
      id: update.id,
      workDate: day.date,
      shared: update.shared,
      ...presentPosting(after, day),
      xpGained: (after?.xp ?? 0) - (before?.xp ?? 0),
    };
  });
}

export function editUpdate(outer: ActorScope, input: UpdateWriting): Promise<Update> {
  return once(outer, { action: 'updates.edit', writeId: input.writeId }, async (scope) => {
    const { actor, now } = scope;
    const { userId, workDate } = await readableUpdate(scope, input.id);
    if (userId !== actor.id) throw notFound();
    const ledger = await ledgerSince(scope, actor.id, now);
    if (workDate < workDayAt(ledger, now).date) {
      throw new Refusal(
        409,
        'DATE_CLOSED',
        'This day has closed, so its update can no longer be edited',
      );
    }

    const state = await writingState(scope, workDate);
    const update = applyEdit(reachable(state.update), createTextVersion(input, now));
    await storeUpdate(scope, update, {
      state,
      schedule: ledger,
      marks: input.focus,
      submissions: [],
    });
    return getUpdate(scope, update.id);
  });
}
