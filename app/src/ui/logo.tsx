import { Circle, Rect, Svg } from './svg-elements';
import { palettes } from './tokens.ts';

/** Three people standing, the tallest with the streak's colour. It looks the same in both themes. */
export function Logo({ size }: { size: number }) {
  const { accentSolid, onAccent } = palettes.light;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={12} fill={accentSolid} />
      <Rect x={10} y={28} width={7} height={10} rx={3.5} fill={onAccent} opacity={0.6} />
      <Rect x={20.5} y={23} width={7} height={15} rx={3.5} fill={onAccent} opacity={0.8} />
      <Rect x={31} y={19} width={7} height={19} rx={3.5} fill={onAccent} />
      <Circle cx={13.5} cy={22.5} r={3.5} fill={onAccent} opacity={0.6} />
      <Circle cx={24} cy={17.5} r={3.5} fill={onAccent} opacity={0.8} />
      <Circle cx={34.5} cy={13} r={4} fill={palettes.dark.streak} />
    </Svg>
  );
}
