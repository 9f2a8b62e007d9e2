import { Platform, View } from 'react-native';
import { Text } from './text.tsx';
import { themedStyles } from './theme.ts';
import { radius } from './tokens.ts';

/** A selectable monospace block for a key, a code or a link. */
export function SecretText({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text selectable center preset="secondary" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { padding: 12, borderRadius: radius.control, backgroundColor: colors.fill },
  text: {
    fontFamily: Platform.select({
      ios: 'Menlo',
      web: 'ui-monospace, Menlo, Consolas, monospace',
      default: 'monospace',
    }),
  },
}));
