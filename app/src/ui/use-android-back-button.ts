import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused and `onPress` is set, it replaces the navigator's back action. */
export function useAndroidBackButton(onPress: (() => void) | null | undefined): void {
  const isEnabled = useIsFocused() && !!onPress && Platform.OS === 'android';
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
