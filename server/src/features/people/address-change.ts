import type { Person } from '@standup/contract/people';
import type { ActorScope } from '../../http/context.ts';
import { enqueue } from '../../jobs/job.ts';
import { revokeSignInSecrets } from '../invitations/service.ts';
import { notify } from '../notifications/service.ts';
import { sendAddressChangeMessage } from './jobs.ts';

/** Revokes codes and links sent to the previous addresses, and tells the person there and in-app. */
export async function handleAddressChange(
  scope: ActorScope,
  { id, email, phone }: Person,
  newAddresses: Pick<Person, 'email' | 'phone'>,
): Promise<void> {
  await revokeSignInSecrets(scope, id);
  const excerpt = [newAddresses.email, newAddresses.phone].filter(Boolean).join(', ');
  await notify(scope, [id], { kind: 'address_changed', excerpt });
  await enqueue(scope, sendAddressChangeMessage, [{ id, email, phone }]);
}
