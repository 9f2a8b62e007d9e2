import { createContext, type ReactNode, use } from 'react';
import { Modal, Platform } from 'react-native';
import { WindowOverlay } from './window-overlay';

/** True inside a sheet or a dialog screen. On iOS, both are presented view controllers. */
export const IsInModalContext = createContext(false);

interface Props {
  label: string;
  isCovered: boolean;
  onClose: () => void;
  children: ReactNode;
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
