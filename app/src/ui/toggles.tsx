import Check from '@lucide/icons/icons/check';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { ListRow, type ListRowProps } from './list-row.tsx';
import { themedStyles } from './theme.ts';
import { radius } from './tokens.ts';

interface ToggleProps extends ListRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.on]}>
      {checked && <Icon glyph={Check} size={16} color="onAccent" />}
    </View>
  );
}

export function CheckboxRow({ value, onChange, ...row }: ToggleProps) {
  return (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={<CheckMark checked={value} />}
    />
  );
}

export function SwitchRow({ value, onChange, ...row }: ToggleProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && [styles.on, styles.trackOn]]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    width: 22,
    height: 22,
    borderRadius: radius.badge,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  on: { backgroundColor: colors.accentSolid, borderColor: colors.accentSolid },
  track: { width: 44, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.onAccent },
}));
