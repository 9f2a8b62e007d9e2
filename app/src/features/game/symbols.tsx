import type { Link, Shape } from '@standup/domain/puzzle';
import Circle from '@lucide/icons/icons/circle';
import Diamond from '@lucide/icons/icons/diamond';
import Equal from '@lucide/icons/icons/equal';
import X from '@lucide/icons/icons/x';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { themedStyles } from '../../ui/theme.ts';
import { radius } from '../../ui/tokens.ts';

export const LINK_SYMBOL_SIZE = 20;

/** One shape is solid and the other hollow, so they differ without colour. */
export function ShapeSymbol({ shape, size }: { shape: Shape; size: number }) {
  return (
    <View aria-hidden>
      {shape === 'circle' ? (
        <Icon glyph={Circle} size={size} color="accent" fill="accent" strokeWidth={0.5} />
      ) : (
        <Icon glyph={Diamond} size={size} color="text" strokeWidth={2.5} />
      )}
    </View>
  );
}

interface LinkSymbolProps {
  relation: Link['relation'];
  style?: StyleProp<ViewStyle>;
}

export function LinkSymbol({ relation, style }: LinkSymbolProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.link, style]}>
      <Icon glyph={relation === 'same' ? Equal : X} size={13} color="text" strokeWidth={2.5} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  link: {
    width: LINK_SYMBOL_SIZE,
    height: LINK_SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
}));
