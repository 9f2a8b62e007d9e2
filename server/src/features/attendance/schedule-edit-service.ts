// Every edit to shifts, zones, cutoffs, holidays, Saturdays, teams or employment goes through this
// file, so that it cannot reach history.
import type { ScheduleChange } from '@standup/contract/organisation';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { isEmployedOn } from '@standup/domain/employment';
import type { DayPlan } from '@standup/domain/schedule';
import { reachOfEdit } from '@standup/domain/schedule-edit';
import { isLocked, settle } from '@standup/domain/settlement';
import { workDayAt } from '@standup/domain/work-day';
import { reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { findDueUserIds } from './ledger-store.ts';
import {
  findDeactivatedUserIds,
  findRepresentativeIds,
  findUnsettledUserIds,
  findUserIdsByScheduleKey,
  findUserIdsWithSharedPlan,
  incrementOrganisationRevision,
  type LocationCoverage,
} from './schedule-edit-store.ts';
import { withAllUsersLocked, withPeopleLocked } from './service.ts';
import { hasCloseChanged, inBatches, loadLedgers, settleLedgers, settleUsers } from './settle.ts';
import { insertSharedPlans, type SharedPlan } from './shared-plan-store.ts';
import { incrementScheduleRevisions, type PersonLedger } from './store.ts';

async function loadLedgersById(scope: Scope, userIds: string[]) {
  const ledgersById = new Map<string, PersonLedger>();
  for (const batch of inBatches(userIds)) {
    for (const ledger of await loadLedgers(scope, batch)) ledgersById.set(ledger.userId, ledger);
  }
  return ledgersById;
}

/** Runs `edit`, and returns each user's ledger after it with the edit's reach. It settles nobody. */
async function runEdit(scope: Scope, userIds: string[], edit: () => Promise<unknown>) {
  const ledgersBefore = await loadLedgersById(scope, userIds);
  await edit();
  const ledgersAfter = await loadLedgersById(scope, userIds);
  const effects = [...ledgersAfter].map(([userId, ledger]) => ({
    ledger,
    ...reachOfEdit(reachable(ledgersBefore.get(userId)), ledger, scope.now),
  }));
  const firstDates = effects.map(({ appliesFrom }) => appliesFrom);
  return { effects, appliesFrom: firstDates.sort().at(-1) ?? null };
}

/** Runs an edit that affects only `userIds`. It holds for all of them from `appliesFrom`. */
export function changeSchedules<Outer extends Scope>(
  outer: Outer,
  userIds: string[],
  edit: (scope: Outer) => Promise<unknown>,
): Promise<ScheduleChange> {
  return withPeopleLocked(outer, userIds, async (scope) => {
    const { db, now } = scope;
    // Records that are still unwritten must describe their dates as they were before the edit.
    await settleUsers(scope, await findUnsettledUserIds(db, userIds, new Date(now)));
    const { effects, appliesFrom } = await runEdit(scope, userIds, () => edit(scope));
    await incrementScheduleRevisions(db, userIds);

    const plansByUserId = new Map(
      effects.map((effect) => [effect.ledger.userId, effect.plansToKeep]),
    );
    for (const ledgers of inBatches(effects.map(({ ledger }) => ledger))) {
      await settleLedgers(scope, ledgers, ({ userId }) => ({ plans: plansByUserId.get(userId) }));
    }
    return { appliesFrom };
  });
}

/**
 * `changeSchedules` for an edit that treats all users of a location alike. It loads one user for each
 * schedule key, and settles the users of a key only if the edit moves that one's close. Otherwise it
 * stores the plans to keep once for the key.
 */
export function changeOrganisationSchedules<Outer extends Scope>(
  outer: Outer,
  coverage: LocationCoverage,
  edit: (scope: Outer) => Promise<unknown>,
): Promise<ScheduleChange> {
  const { orgId } = coverage;
  return withAllUsersLocked(outer, orgId, async (scope) => {
    const { db, now } = scope;
    await settleUsers(scope, await findDueUserIds(db, new Date(now), orgId));
    const representativeIds = await findRepresentativeIds(db, coverage);
    const { effects, appliesFrom } = await runEdit(scope, representativeIds, () => edit(scope));
    await incrementOrganisationRevision(db, orgId);

    const plansByKey = new Map<string, DayPlan[]>();
    const sharedPlans: SharedPlan[] = [];
    for (const { ledger, plansToKeep } of effects) {
      const { scheduleKey } = ledger;
      // `settle` writes no record for a locked open date, so it would drop that date's shared plan.
      const plans = plansToKeep.filter(({ date }) => !isLocked(ledger, date));
      if (hasCloseChanged(ledger, settle(ledger, { plans }, now)))
        plansByKey.set(scheduleKey, plans);
      else sharedPlans.push(...plans.map((plan) => ({ scheduleKey, plan })));
    }
    await insertSharedPlans(db, orgId, sharedPlans);
    const userIds = await findUserIdsByScheduleKey(db, orgId, [...plansByKey.keys()]);
    await settleUsers(scope, userIds, ({ scheduleKey }) => ({
      plans: plansByKey.get(scheduleKey),
    }));
    return { appliesFrom };
  });
}

/** Writes the day records that the covered users' shared plans of `date` stand for. */
export async function recordSharedPlans(
  outer: Scope,
  coverage: LocationCoverage,
  date: CalendarDate,
): Promise<void> {
  const userIds = await findUserIdsWithSharedPlan(outer.db, coverage, date);
  if (userIds.length === 0) return;
  await withPeopleLocked(outer, userIds, (scope) => settleUsers(scope, userIds));
}

/** Records the open last day of each deactivated user, so that no edit reaches it. Lock all users first. */
export async function recordOpenLastDays(scope: Scope, orgId: string): Promise<void> {
  await settleUsers(scope, await findDeactivatedUserIds(scope.db, orgId), (ledger) => {
    const { plan } = workDayAt(ledger, scope.now);
    return { plans: isEmployedOn(ledger, plan.date) ? [plan] : [] };
  });
}
