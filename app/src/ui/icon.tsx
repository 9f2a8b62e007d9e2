import type { LucideIconData } from '@lucide/icons';
import { createElement, type ElementType, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect, Svg } from './svg-elements';
import { useColors } from './theme.ts';
import { type ColorName, radius, type Tone, tones } from './tokens.ts';

export type Glyph = LucideIconData;

const SHAPES_BY_TAG: Record<string, ElementType> = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

function renderShape([tag, attributes]: Glyph['node'][number]) {
  const Shape = SHAPES_BY_TAG[tag];
  if (!Shape) throw new Error(`SHAPES_BY_TAG has no entry for the tag "${tag}"`);
  return createElement(Shape, attributes);
}

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
}

/** The shapes inherit the stroke. Lucide's own component copies it to each, which is slower. */
export const Icon = memo(function Icon({
  glyph,
  size = 20,
  color = 'textMuted',
  fill,
  strokeWidth = 2,
}: IconProps) {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      stroke={colors[color]}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={styles.icon}
    >
      {glyph.node.map(renderShape)}
    </Svg>
  );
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
