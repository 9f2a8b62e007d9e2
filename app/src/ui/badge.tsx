import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { radius, type Tone, tones } from './tokens.ts';

export function Badge({
  label,
  icon,
  tone = 'neutral',
}: {
  label: string;
  icon?: Glyph;
  tone?: Tone;
}) {
  const { ink, tint } = tones[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: useColors()[tint] }]}>
      {icon && <Icon glyph={icon} size={13} color={ink} />}
      <Text preset="caption" weight="strong" color={ink} tabular>
        {label}
      </Text>
    </Row>
  );
}

export function UnreadDot({ label }: { label: string }) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.dot, { backgroundColor: useColors().accentSolid }]}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    minHeight: 22,
    maxWidth: '100%',
    borderRadius: radius.badge,
  },
  dot: { width: 8, height: 8, margin: 4, borderRadius: radius.round },
});
