import { useOnline } from '../../data/reachability.ts';
import { IconButton } from '../../ui/button.tsx';
import type { Glyph } from '../../ui/icon.tsx';

/** The primary action of a list. A label would not fit in a list pane, or beside large text. */
export function AddButton(props: { label: string; icon: Glyph; onPress: () => void }) {
  const isOnline = useOnline();
  return (
    <IconButton
      {...props}
      small
      disabled={!isOnline}
      color="onAccent"
      ground="accentSolid"
      pressedGround="accentPressed"
    />
  );
}
