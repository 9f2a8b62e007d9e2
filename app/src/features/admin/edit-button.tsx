import PenLine from '@lucide/icons/icons/pen-line';
import { useOnline } from '../../data/reachability.ts';
import { IconButton } from '../../ui/button.tsx';
import { useAdminStrings } from './strings.ts';

export function EditButton({ onPress }: { onPress: () => void }) {
  const t = useAdminStrings();
  const isOnline = useOnline();
  return (
    <IconButton
      small
      label={t('edit')}
      icon={PenLine}
      color="text"
      ground="fill"
      pressedGround="hairline"
      disabled={!isOnline}
      onPress={onPress}
    />
  );
}
