import { parsePhoneNumberFromString as parsePhone } from 'libphonenumber-js';
import type { Db } from '../../db/database.ts';
import { findByEmail, findByPhoneEnding } from './store.ts';

/** Reads what was typed as someone in the stored number's own country would dial it. */
function spells(typed: string, stored: string): boolean {
  const defaultCountry = parsePhone(stored)?.getPossibleCountries()[0];
  return [typed, typed.replace(/^00/, '+')].some(
    (spelling) => parsePhone(spelling, { defaultCountry })?.number === stored,
  );
}

/** The active account with this e-mail in any letter case, or this phone in any usual spelling. */
export async function findAccount(db: Db, identifier: string) {
  if (identifier.includes('@')) return findByEmail(db, identifier.toLowerCase());
  const candidates = await findByPhoneEnding(db, identifier.replace(/\D/g, ''));
  const matches = candidates.filter(({ phone }) => phone && spells(identifier, phone));
  return matches.length === 1 ? matches[0] : undefined;
}
