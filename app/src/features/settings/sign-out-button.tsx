import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useAccounts } from '../../data/accounts.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { draftsOf } from '../compose/drafts.ts';
import { useStrings } from './strings.ts';

export function SignOutButton() {
  const t = useStrings();
  const session = useSession();
  const { accounts } = useAccounts();
  const [unsent, setUnsent] = useState(0);
  const signOut = useAction(() => accounts.signOut());

  async function signOutUnlessUnsent() {
    const count = session.outbox.snapshot().length + (await draftsOf(session).all()).length;
    if (count === 0) signOut.run();
    setUnsent(count);
  }

  function signOutAnyway() {
    setUnsent(0);
    signOut.run();
  }

  return (
    <>
      <Button
        icon={LogOut}
        label={t('signOut')}
        busy={signOut.busy}
        onPress={() => void signOutUnlessUnsent()}
      />
      {unsent > 0 && (
        <ConfirmSheet
          destructive
          title={t('signOutTitle')}
          message={t('unsent', { count: unsent })}
          confirmLabel={t('signOut')}
          onConfirm={signOutAnyway}
          onClose={() => setUnsent(0)}
        />
      )}
    </>
  );
}
