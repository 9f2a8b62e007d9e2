import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { encode } from 'uqr';
import { Path, Svg } from './svg-elements';
import { palettes, radius } from './tokens.ts';

const SIZE = 200;
const QUIET_ZONE_MODULES = 4;

function buildQrPath(value: string) {
  const { data, size } = encode(value, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { path: squares.join(''), moduleCount: size };
}

/** Dark on light in both themes, because not every scanner reads an inverted code. */
export function QrCode({ label, value }: { label: string; value: string }) {
  const { path, moduleCount } = useMemo(() => buildQrPath(value), [value]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={palettes.light.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palettes.light.hairline,
    backgroundColor: palettes.light.surface,
  },
});
