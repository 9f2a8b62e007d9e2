import type {
  OrganisationSettings,
  Overview,
  ScheduleChange,
} from '@standup/contract/organisation';
import { getChangedFields } from '@standup/domain/changed-fields';
import { transact } from '../../db/transaction.ts';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { changeOrganisationSchedules } from '../attendance/schedule-edit-service.ts';
import { describeFieldChanges } from '../audit/field-changes.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { loadProviderHolidays } from '../holidays/service.ts';
import { withOrganisationLock } from './lock.ts';
import { assertRegionalSettings, hasRegionalChange, REGIONAL_LABELS } from './regional-settings.ts';
import {
  findOverview,
  findSettings,
  insertOrganisation,
  type NewOrganisation,
  saveSettings,
} from './store.ts';

const AUDIT_LABELS = {
  name: 'name',
  ...REGIONAL_LABELS,
  cutoffMinutes: 'cutoff in minutes',
  offlineAllowanceMinutes: 'offline allowance in minutes',
  plan: 'plan',
};

export function createOrganisation(
  outerScope: Scope,
  organisation: NewOrganisation,
): Promise<string> {
  return transact(outerScope, async (scope) => {
    await assertRegionalSettings(organisation);
    const { id } = await insertOrganisation(scope.db, organisation, new Date(scope.now));
    if (organisation.holidayCountry) await loadProviderHolidays(scope, id);
    return id;
  });
}

export function updateOrganisation(
  outerScope: ActorScope,
  input: Partial<OrganisationSettings>,
): Promise<ScheduleChange> {
  return withOrganisationLock(outerScope, async (scope) => {
    const { orgId } = scope.actor;
    const settings = await findSettings(scope.db, orgId);
    const changes = getChangedFields(settings, input);
    await assertRegionalSettings({ ...settings, ...changes });

    for (const summary of describeFieldChanges(settings.name, AUDIT_LABELS, settings, changes)) {
      await recordAuditEvents(scope, { action: 'organisation.updated', summary });
    }
    const hasCutoffChange = 'cutoffMinutes' in changes;
    if (!hasCutoffChange && !hasRegionalChange(changes)) {
      await saveSettings(scope.db, orgId, changes);
      return { appliesFrom: null };
    }
    // People with a location use its time zone and holiday calendar.
    const locationIds = hasCutoffChange ? undefined : [null];
    return changeOrganisationSchedules(scope, { orgId, locationIds }, async () => {
      await saveSettings(scope.db, orgId, changes);
      if (hasRegionalChange(changes)) await loadProviderHolidays(scope, orgId);
    });
  });
}

export async function getOverview({ db, actor }: ActorScope): Promise<Overview> {
  const [row] = await findOverview(db, { orgId: actor.orgId });
  const { settingsSaved, people, teams, locations, ledTeams, ...flags } = reachable(row);
  return {
    checklist: {
      settings: settingsSaved,
      teams: teams > 0,
      people: people > 1,
      leads: ledTeams > 0,
    },
    flags,
    counts: { people, teams, locations },
  };
}
