import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Tappable, type TappableProps } from './tappable.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { radius, SMALL_CONTROL_INSET, type Tone, tones, TOUCH_TARGET } from './tokens.ts';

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
  const isTinted = checked ?? tone !== undefined;
  const { ink, tint } = isTinted
    ? tones[tone ?? 'accent']
    : ({ ink: 'textMuted', tint: 'surface' } as const);
  return (
    <Tappable
      {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
      {...props}
      ground={tint}
      backgroundStyle={[
        styles.background,
        { borderColor: colors[isTinted ? tint : 'hairline'] },
        checked && { borderColor: colors[ink] },
      ]}
      style={styles.chip}
    >
      {icon && <Icon glyph={icon} size={15} color={ink} />}
      <Text preset="secondary" weight="medium" color={ink} numberOfLines={2}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 13,
    paddingVertical: 12,
  },
  background: { marginVertical: SMALL_CONTROL_INSET, borderRadius: radius.control, borderWidth: 1 },
});
