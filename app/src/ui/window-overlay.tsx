import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** It covers the system's share sheet and file picker too, so its content must not open them. */
export function WindowOverlay({ children }: { children: ReactNode }) {
  // Unlike a modal, it leaves the focus in the input that it covers.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
