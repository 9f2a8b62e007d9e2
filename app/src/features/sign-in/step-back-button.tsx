import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '../../ui/button.tsx';

/** The sign-in steps share one screen, so Android's back button has to be handled here. */
export function StepBackButton({ label, onPress }: { label: string; onPress: () => void }) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);

  return <Button small kind="quiet" label={label} onPress={onPress} />;
}
