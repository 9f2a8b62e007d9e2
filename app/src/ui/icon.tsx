import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme.ts';
import { type ColorName, radius, type Tone, tones } from './tokens.ts';

export type Glyph = LucideIcon;

/** Memoised, because each shape of a glyph is a component of its own. */
export const Icon = memo(function Icon({
  glyph: GlyphComponent,
  size = 20,
  color = 'textMuted',
}: {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}) {
  return <GlyphComponent size={size} color={useColors()[color]} style={styles.icon} />;
});

/** An icon on its tone's tint, to lead a row or an empty state. */
export function IconTile({
  glyph,
  tone = 'neutral',
  size = 36,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: useColors()[tint] }]}>
      <Icon glyph={glyph} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A `View`'s defaults, which an SVG lacks in a browser.
  icon: { position: 'relative', flexShrink: 0 },
  tile: { borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
});
