import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon.tsx';
import { Tappable, type TappableProps } from './tappable.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { type ColorName, radius, TOUCH_TARGET } from './tokens.ts';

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
}

export function IconButton({ label, icon, color, dot, style, ...props }: IconButtonProps) {
  const colors = useColors();
  return (
    <Tappable {...props} aria-label={label} style={[styles.iconButton, style]}>
      <Icon glyph={icon} size={22} color={color} />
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
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    gap: 8,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { paddingHorizontal: 12 },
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
