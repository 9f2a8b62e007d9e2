import type { Link, Shape } from '@standup/domain/puzzle';
import Circle from 'lucide-react-native/icons/circle';
import Diamond from 'lucide-react-native/icons/diamond';
import Equal from 'lucide-react-native/icons/equal';
import X from 'lucide-react-native/icons/x';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { themedStyles, useColors } from '../../ui/theme.ts';
import { radius } from '../../ui/tokens.ts';

export const LINK_SYMBOL_SIZE = 20;

/** One shape is solid and the other hollow, so they differ without colour. */
export function ShapeSymbol({ shape, size }: { shape: Shape; size: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      {shape === 'circle' ? (
        <Circle size={size} color={colors.accent} fill={colors.accent} strokeWidth={0.5} />
      ) : (
        <Diamond size={size} color={colors.text} strokeWidth={2.5} />
      )}
    </View>
  );
}

interface LinkSymbolProps {
  relation: Link['relation'];
  style?: StyleProp<ViewStyle>;
}

export function LinkSymbol({ relation, style }: LinkSymbolProps) {
  const colors = useColors();
  const styles = useStyles();
  const Sign = relation === 'same' ? Equal : X;
  return (
    <View aria-hidden style={[styles.link, style]}>
      <Sign size={13} color={colors.text} strokeWidth={2.5} />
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
