import { hash } from 'node:crypto';
import { addDays } from '@standup/domain/calendar-date';
import { getScheduleSignature } from '@standup/domain/schedule-edit';
import type { Settlement } from '@standup/domain/settlement';
import type { PersonLedger } from './store.ts';

/** 128 bits in base64. */
const KEY_LENGTH = 22;

/**
 * Users with equal keys had equal signatures, at one location and one schedule revision. Their days
 * stay equal, because `changeOrganisationSchedules` treats them alike and every other change to a
 * user's days writes a new key.
 */
export function getScheduleKey(ledger: PersonLedger, settlement: Settlement): string {
  const recorded = { ...ledger.recorded };
  for (const record of settlement.records) recorded[record.date] = record;
  const workDate = addDays(settlement.closedThrough, 1);
  const signature = getScheduleSignature({ ...ledger, recorded }, workDate);
  const keyInput = `${ledger.orgScheduleRevision}/${ledger.locationId}/${signature}`;
  return hash('sha256', keyInput, 'base64').slice(0, KEY_LENGTH);
}
