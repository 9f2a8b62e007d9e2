import { useState } from 'react';
import { useOnline } from '../../data/reachability.ts';
import { useAction } from '../../data/use-action.ts';
import { ButtonGroup } from '../../ui/button-group.tsx';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { useAdminStrings } from './strings.ts';
import { useConfirmChange } from './use-confirm-change.ts';

interface Props {
  /** The name of the team or location. */
  name: string;
  sendRequest: () => Promise<unknown>;
  onDeleted: () => void;
}

export function DeleteButton({ name, sendRequest, onDeleted }: Props) {
  const t = useAdminStrings();
  const isOnline = useOnline();
  const confirmChange = useConfirmChange();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    setIsConfirming(false);
    await sendRequest();
    onDeleted();
    await confirmChange(t('deleted', { name }));
  });

  return (
    <ButtonGroup>
      <Button
        kind="danger"
        label={t('delete')}
        disabled={!isOnline}
        busy={deletion.busy}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('deleteName', { name })}
          message={t('deleteMessage', { name })}
          confirmLabel={t('delete')}
          onConfirm={deletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ButtonGroup>
  );
}
