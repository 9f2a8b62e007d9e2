import LogOut from '@lucide/icons/icons/log-out';
import { useState } from 'react';
import { useAccounts } from '../../data/accounts.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { countUnsentItems } from '../offline/unsent-items.ts';
import { useStrings } from './strings.ts';

export function SignOutButton() {
  const t = useStrings();
  const session = useSession();
  const { accounts } = useAccounts();
  const [unsentCount, setUnsentCount] = useState(0);
  const signOut = useAction(() => accounts.signOut());

  async function handlePress() {
    const count = await countUnsentItems(session);
    if (count === 0) signOut.run();
    setUnsentCount(count);
  }

  function handleConfirm() {
    setUnsentCount(0);
    signOut.run();
  }

  return (
    <>
      <Button
        icon={LogOut}
        label={t('signOut')}
        busy={signOut.busy}
        onPress={() => void handlePress()}
      />
      {unsentCount > 0 && (
        <ConfirmSheet
          destructive
          title={t('signOutTitle')}
          message={t('unsent', { count: unsentCount })}
          confirmLabel={t('signOut')}
          onConfirm={handleConfirm}
          onClose={() => setUnsentCount(0)}
        />
      )}
    </>
  );
}
