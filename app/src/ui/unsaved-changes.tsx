import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { defineStrings } from './define-strings.ts';
import { ConfirmSheet } from './sheet.tsx';

const useStrings = defineStrings('unsavedChanges', {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  discard: 'Discard',
});

export function DiscardSheet({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}) {
  const t = useStrings();
  return (
    <ConfirmSheet
      destructive
      title={t('title')}
      message={t('message')}
      confirmLabel={t('discard')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** While `isDirty` is true, asks for confirmation before the current screen is removed. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const handleDiscard = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return <DiscardSheet onDiscard={handleDiscard} onClose={() => setBlockedAction(null)} />;
}
