import { Platform } from 'react-native';
import { Badge } from './badge.tsx';
import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { useLayout } from './use-layout.ts';

/** True in a wide browser window, where a keyboard is likely and `useShortcuts` receives keys. */
export function useHasKeyboard(): boolean {
  return useLayout().wide && Platform.OS === 'web';
}

/** A legend of keyboard shortcuts, given as labels by key. */
export function ShortcutHints({ labelsByKey }: { labelsByKey: Record<string, string> }) {
  return (
    <Row wrap gap={12} justify="center" style={{ rowGap: 4 }}>
      {Object.entries(labelsByKey).map(([key, label]) => (
        <Row key={key} gap={4}>
          <Badge label={key.toUpperCase()} />
          <Text preset="caption" color="textFaint">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
