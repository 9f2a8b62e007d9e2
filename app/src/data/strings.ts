import { defineStrings } from '../ui/define-strings.ts';
import { Unreachable } from './connection.ts';
import { isRefusal } from './failures.ts';
import { StorageFull } from './shelf.ts';

export const useDataStrings = defineStrings('data', {
  unreachable: "Can't reach the server. Check your connection and try again.",
  needsConnection: 'This needs a connection. It will load when you are back online.',
  submitNeedsConnection: 'This needs a connection. What you entered stays here.',
  invalidLink: 'This does not exist. The link may be incomplete.',
  serverError: 'Something went wrong on the server.',
  storageFull:
    "This device's storage is full, so this could not be saved. Free some space and try again.",
  notRefreshed: 'This could not be refreshed, so it may be out of date.',
  retry: 'Retry',
});

/** Words for anything that a call or a save can throw. */
export function useFailureMessage() {
  const t = useDataStrings();
  return (error: unknown): string => {
    if (isRefusal(error)) return error.message;
    if (error instanceof StorageFull) return t('storageFull');
    return t(error instanceof Unreachable ? 'unreachable' : 'serverError');
  };
}
