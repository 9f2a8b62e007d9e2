import { Platform, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '../ui/icon.tsx';
import { Tappable } from '../ui/tappable.tsx';
import { Text } from '../ui/text.tsx';
import { useColors } from '../ui/theme.ts';
import { MAX_HEADER_TEXT_SCALE, radius, TOUCH_TARGET, typeScale } from '../ui/tokens.ts';

interface Props {
  shape: 'tabs' | 'rail' | 'sidebar';
  label: string;
  icon: Glyph;
  current: boolean;
  onPress: () => void;
}

export function NavigationItem({ shape, label, icon, current, onPress }: Props) {
  const colors = useColors();
  const ink = current ? 'accent' : 'textMuted';
  const meaning =
    Platform.OS === 'web' ? { 'aria-current': current && 'page' } : { 'aria-selected': current };

  if (shape === 'sidebar') {
    return (
      <Tappable
        {...meaning}
        {...(current && { ground: 'accentSoft', pressedGround: 'accentSoft' })}
        onPress={onPress}
        style={styles.line}
      >
        <Icon glyph={icon} size={18} color={ink} />
        <Text
          preset="secondary"
          weight={current ? 'strong' : 'medium'}
          color={ink}
          maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
        >
          {label}
        </Text>
      </Tappable>
    );
  }
  return (
    <Tappable
      {...meaning}
      pressedGround="clear"
      onPress={onPress}
      style={[styles.stacked, shape === 'rail' && styles.inRail]}
    >
      {({ pressed }) => (
        <>
          <View
            style={[
              styles.pill,
              (current || pressed) && { backgroundColor: colors[current ? 'accentSoft' : 'fill'] },
            ]}
          >
            <Icon glyph={icon} color={ink} />
          </View>
          <Text preset="caption" color={ink} allowFontScaling={false} style={styles.fixedSize}>
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    // A browser this wide has a pointer, and shorter rows fit every destination on a laptop.
    minHeight: Platform.OS === 'web' ? 36 : TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: radius.control,
  },
  // Tabs share the width by their content, so that six labels fit a small phone uncut.
  stacked: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    borderRadius: radius.control,
  },
  inRail: { flexGrow: 0 },
  pill: {
    width: TOUCH_TARGET,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  // As in the systems' own tab bars, which have no room for large text.
  fixedSize: { fontSize: typeScale.caption.size, lineHeight: typeScale.caption.line },
});
