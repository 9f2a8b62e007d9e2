import { type ReactNode, useRef } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useRovingFocus } from './focus/use-roving-focus';

interface Props {
  label: string;
  /** The number of radios that the up and down arrow keys move by. */
  columnCount?: number;
  style?: ViewStyle;
  children: ReactNode;
}

export function RadioGroup({ label, columnCount = 1, style, children }: Props) {
  const groupRef = useRef<View>(null);
  useRovingFocus(groupRef, columnCount);
  return (
    <View ref={groupRef} role="radiogroup" aria-label={label} style={style}>
      {children}
    </View>
  );
}
