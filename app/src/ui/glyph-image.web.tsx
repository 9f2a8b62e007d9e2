import type { LucideIcon } from 'lucide-react-native';
import type { GlyphImageProps } from './glyph-image.tsx';

const FRAME_STYLE = {
  display: 'flex',
  flexShrink: 0,
  position: 'relative',
  pointerEvents: 'none',
} as const;

/** Each glyph's `svg` element. It takes its size and colour from the frame around it. */
const templatesByGlyph = new Map<LucideIcon, Node>();

/**
 * Renders a glyph with React the first time, and copies its DOM after that. Each of its shapes is a
 * component, so icons were otherwise half the work of rendering a list row.
 */
export function GlyphImage({ glyph: GlyphComponent, size, color }: GlyphImageProps) {
  const style = { ...FRAME_STYLE, width: size, height: size, color };
  const template = templatesByGlyph.get(GlyphComponent);

  if (template) {
    const insertCopy = (frame: HTMLElement | null) =>
      frame?.replaceChildren(template.cloneNode(true));
    return <div key="copy" ref={insertCopy} aria-hidden style={style} />;
  }

  function saveTemplate(frame: HTMLElement | null): void {
    if (frame?.firstChild) templatesByGlyph.set(GlyphComponent, frame.firstChild.cloneNode(true));
  }

  return (
    <div key="original" ref={saveTemplate} aria-hidden style={style}>
      <GlyphComponent size="100%" color="currentColor" />
    </div>
  );
}
