import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { radius } from './tokens.ts';

// Cool hues only: red means a blocker and orange a streak, never a person.
const HUES = [160, 185, 205, 225, 250, 275];
const LIGHTNESS = { light: { tint: 92, ink: 27 }, dark: { tint: 21, ink: 82 } };

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const { tint, ink } = LIGHTNESS[useTheme().scheme];
  const hue =
    HUES[Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % HUES.length];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: `hsl(${hue}, 42%, ${tint}%)` },
      ]}
    >
      <Text
        weight="strong"
        allowFontScaling={false}
        style={{ color: `hsl(${hue}, 55%, ${ink}%)`, fontSize: size * 0.37, lineHeight: size }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
