// The package declares types only for its index, which would add every icon to the bundle.
declare module '@lucide/icons/icons/*' {
  import type { LucideIconData } from '@lucide/icons';

  const glyph: LucideIconData;
  export default glyph;
}
