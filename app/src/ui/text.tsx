import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { useColors } from './theme.ts';
import { type ColorName, type TextPreset, typeScale } from './tokens.ts';

// Phones scale text by themselves. In a browser, only rem follows the reader's chosen size.
const scalable = (pixels: number) =>
  (Platform.OS === 'web' ? `${pixels / 16}rem` : pixels) as number;

const getPresetStyle = ({
  size,
  line,
  weight,
  tracking,
}: (typeof typeScale)[TextPreset]): TextStyle => ({
  fontFamily: Platform.select({ web: 'Inter, InterExtended, system-ui, sans-serif' }),
  fontSize: scalable(size),
  lineHeight: scalable(line),
  fontWeight: weight,
  letterSpacing: tracking,
});

export const textStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([preset, scale]) => [preset, getPresetStyle(scale)]),
  ) as Record<TextPreset, TextStyle>,
);

/** A browser ignores `maxFontSizeMultiplier`, so there the limit is part of the size. */
function getLimitedSize(preset: TextPreset, maxMultiplier: number): TextStyle {
  const limitLength = (pixels: number) =>
    `min(${scalable(pixels)}, ${pixels * maxMultiplier}px)` as unknown as number;
  const { size, line } = typeScale[preset];
  return { fontSize: limitLength(size), lineHeight: limitLength(line) };
}

interface Props extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
  weight?: 'medium' | 'strong';
  /** For times and counts. */
  tabular?: boolean;
  center?: boolean;
  /** Takes the rest of a row, and wraps in it. */
  grow?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  preset = 'body',
  color = 'text',
  weight,
  tabular,
  center,
  grow,
  headingLevel,
  style,
  ...props
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        textStyles[preset],
        Platform.OS === 'web' &&
          !!props.maxFontSizeMultiplier &&
          getLimitedSize(preset, props.maxFontSizeMultiplier),
        styles.base,
        { color: useColors()[color] },
        weight && styles[weight],
        tabular && styles.tabular,
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Without `minWidth`, a browser cannot shrink text in a row below its longest word.
  base: { flexShrink: 1, minWidth: 0, textAlign: 'left' },
  medium: { fontWeight: '500' },
  strong: { fontWeight: '600' },
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
