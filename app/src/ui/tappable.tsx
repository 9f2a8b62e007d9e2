import { type KeyboardEvent, type Ref, useState } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useColors } from './theme.ts';
import type { ColorName } from './tokens.ts';

/** Marks the view around which index.html draws its parent's focus ring. */
const FOCUS_RING_PROPS = Platform.select({ web: { dataSet: { focusRing: true } } });

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ground?: ColorName;
  /** The ground under a finger or a pointer. */
  pressedGround?: ColorName;
  /** Insets and corners for a background that is smaller than the touch target. */
  backgroundStyle?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed. */
export function Tappable({
  style,
  ground,
  pressedGround = 'fill',
  backgroundStyle,
  role = 'button',
  onPress,
  children,
  ...props
}: TappableProps) {
  const colors = useColors();
  const [isHovered, setIsHovered] = useState(false);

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

  function getBackgroundColor(isPressed: boolean) {
    const colorName = (isPressed || isHovered) && !props.disabled ? pressedGround : ground;
    return colorName && { backgroundColor: colors[colorName] };
  }

  return (
    <Pressable
      role={role}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      onPress={() => onPress?.()}
      {...{ onKeyDown }}
      {...props}
      style={({ pressed }) => [
        style,
        !backgroundStyle && getBackgroundColor(pressed),
        props.disabled && { opacity: 0.5 },
      ]}
    >
      {(state) => (
        <>
          {backgroundStyle && (
            <View
              {...FOCUS_RING_PROPS}
              style={[StyleSheet.absoluteFill, backgroundStyle, getBackgroundColor(state.pressed)]}
            />
          )}
          {typeof children === 'function' ? children(state) : children}
        </>
      )}
    </Pressable>
  );
}
