import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

export interface GlyphImageProps {
  glyph: LucideIcon;
  size: number;
  color: string;
}

export function GlyphImage({ glyph: GlyphComponent, size, color }: GlyphImageProps) {
  return (
    <View aria-hidden>
      <GlyphComponent size={size} color={color} />
    </View>
  );
}
