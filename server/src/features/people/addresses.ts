import { emailAddress } from '@standup/contract/people';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import * as v from 'valibot';

/** Returns the trimmed, lower-case address, or null if `text` is not one e-mail address. */
export function normaliseEmail(text: string): string | null {
  const result = v.safeParse(emailAddress, text);
  return result.success ? result.output : null;
}

/**
 * Returns the number in E.164, or null if `text` is not one phone number. A number without a
 * calling code is read as a national number of `country`, an ISO 3166-1 code.
 */
export function normalisePhone(text: string, country?: string | null): string | null {
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const withPlusPrefix = text.trim().replace(/^\(?(00|\+)/, '+');
  const phone = parsePhoneNumberFromString(withPlusPrefix, { defaultCountry, extract: false });
  return phone?.isPossible() && !phone.ext ? phone.number : null;
}
