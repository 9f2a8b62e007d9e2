import { IconButton } from '../../ui/button.tsx';
import type { Glyph } from '../../ui/icon.tsx';

/** The primary action of a list pane, which is too narrow for a labelled button. */
export function AddButton(props: { label: string; icon: Glyph; onPress: () => void }) {
  return (
    <IconButton {...props} color="onAccent" ground="accentSolid" pressedGround="accentPressed" />
  );
}
