import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Tappable, type TappableProps } from './tappable.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { type ColorName, radius, SMALL_CONTROL_INSET, TOUCH_TARGET } from './tokens.ts';

const KINDS = {
  primary: { ink: 'onAccent', ground: 'accentSolid', pressedGround: 'accentPressed' },
  secondary: { ink: 'text', ground: 'fill', pressedGround: 'hairline' },
  quiet: { ink: 'accent', ground: undefined, pressedGround: 'accentSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft', pressedGround: 'fill' },
} as const;

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  /** A screen has one primary button. */
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  busy?: boolean;
  /** Looks smaller, but keeps the full touch target. */
  small?: boolean;
}

export function Button({
  label,
  kind = 'secondary',
  icon,
  busy,
  small,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { ink, ...grounds } = KINDS[kind];
  const colors = useColors();
  return (
    <Tappable
      {...grounds}
      {...props}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      backgroundStyle={small ? styles.smallBackground : undefined}
      style={[styles.button, small && styles.small, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} size={small ? 16 : 18} color={ink} />
      )}
      <Text preset={small ? 'secondary' : 'body'} weight="strong" color={ink} center>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon: Glyph;
  color?: ColorName;
  dot?: boolean;
  small?: boolean;
}

export function IconButton({ label, icon, color, dot, small, style, ...props }: IconButtonProps) {
  const colors = useColors();
  return (
    <Tappable
      {...props}
      aria-label={label}
      backgroundStyle={small ? styles.smallIconBackground : undefined}
      style={[styles.iconButton, small && styles.smallIcon, style]}
    >
      <Icon glyph={icon} size={small ? 20 : 22} color={color} />
      {dot && (
        <View
          style={[styles.dot, { backgroundColor: colors.accentSolid, borderColor: colors.canvas }]}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: 96,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    gap: 8,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { minWidth: TOUCH_TARGET, paddingHorizontal: 12 },
  smallBackground: { marginVertical: SMALL_CONTROL_INSET, borderRadius: radius.control },
  // Aligns the background, not the touch target, with the content below.
  smallIcon: { marginRight: -SMALL_CONTROL_INSET },
  smallIconBackground: { margin: SMALL_CONTROL_INSET, borderRadius: radius.control },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    top: 10,
    right: 11,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
  },
});
