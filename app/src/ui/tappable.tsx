import { type KeyboardEvent, type Ref, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useColors } from './theme.ts';
import type { ColorName } from './tokens.ts';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ground?: ColorName;
  /** The ground under a finger or a pointer. */
  pressedGround?: ColorName;
}

/** The base of everything that can be pressed. */
export function Tappable({
  style,
  ground,
  pressedGround = 'fill',
  role = 'button',
  onPress,
  ...props
}: TappableProps) {
  const colors = useColors();
  const [hovered, setHovered] = useState(false);

  // React Native for web gives the space bar to buttons only, not to checkboxes, radios or switches.
  const onKeyDown = (event: KeyboardEvent) => {
    if (
      event.key !== ' ' ||
      role === 'button' ||
      event.target !== event.currentTarget ||
      props.disabled
    )
      return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      role={role}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onPress={() => onPress?.()}
      {...{ onKeyDown }}
      {...props}
      style={({ pressed }) => {
        const shown = (pressed || hovered) && !props.disabled ? pressedGround : ground;
        return [
          style,
          shown && { backgroundColor: colors[shown] },
          props.disabled && { opacity: 0.5 },
        ];
      }}
    />
  );
}
