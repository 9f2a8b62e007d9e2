import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Row } from './stack.tsx';
import { Tappable, type TappableProps } from './tappable.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { radius, type Tone, tones, TOUCH_TARGET } from './tokens.ts';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: Glyph;
  tone?: Tone;
  /** Given, the chip is a toggle, and shows its tone only while it is on. */
  checked?: boolean;
}

/** Looks small, but has a full-size touch target. */
export function Chip({ label, icon, tone, checked, ...props }: Props) {
  const colors = useColors();
  const lit = checked ?? tone !== undefined;
  const { ink, tint } = lit
    ? tones[tone ?? 'accent']
    : ({ ink: 'textMuted', tint: 'surface' } as const);
  return (
    <Tappable
      {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
      {...props}
      pressedGround="clear"
      style={styles.target}
    >
      {({ pressed }) => (
        <Row
          gap={4}
          style={[
            styles.chip,
            {
              backgroundColor: colors[pressed ? 'fill' : tint],
              borderColor: colors[lit ? tint : 'hairline'],
            },
            checked && { borderColor: colors[ink] },
          ]}
        >
          {icon && <Icon glyph={icon} size={15} color={ink} />}
          <Text preset="secondary" weight="medium" color={ink} numberOfLines={2}>
            {label}
          </Text>
        </Row>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
