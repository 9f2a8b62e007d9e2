import { View } from 'react-native';
import { themedStyles } from '../../ui/theme.ts';
import { radius } from '../../ui/tokens.ts';
import { useStrings } from './strings.ts';

/** Fills the widest Compose dialog. On a narrower one, the oldest bars are clipped. */
export const BAR_COUNT = 72;
const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 28;

/** `levels` are from 0 to 1, oldest first. */
export function LevelMeter({ levels }: { levels: number[] }) {
  const t = useStrings();
  const styles = useStyles();
  return (
    <View
      accessible
      role="meter"
      aria-label={t('level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.ceil(Math.max(...levels) * 100)}
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            level > 0 && styles.activeBar,
            { height: Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  meter: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.round, backgroundColor: colors.outline },
  activeBar: { backgroundColor: colors.accent },
}));
