import { createContext, type ReactNode, use, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** True inside a sheet or a dialog screen. On iOS, both are presented view controllers. */
export const IsInModalContext = createContext(false);

interface Props {
  label: string;
  isCovered: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** It covers the system's share sheet and file picker too, so its content must not open them. */
function WindowOverlay({ children }: { children: ReactNode }) {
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

/** Renders `children` over the whole window. */
export function ModalLayer({ label, isCovered, onClose, children }: Props) {
  // If nested modals unmount together, iOS dismisses only the inner one. The outer one stays
  // presented, invisible, and blocks every touch.
  const isNested = use(IsInModalContext);
  if (isNested && Platform.OS === 'ios') return <WindowOverlay>{children}</WindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      // In a browser, a covered modal keeps `aria-modal` but loses its `dialog` role.
      aria-hidden={Platform.select({ web: isCovered })}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      <IsInModalContext value>{children}</IsInModalContext>
    </Modal>
  );
}
