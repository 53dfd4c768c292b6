import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `action` is set, Android's back button runs it instead of leaving the screen. */
export function useBackAction(action: (() => void) | null): void {
  const isEnabled =
    useIsFocused() && action !== null && Platform.OS === 'android';
  const runAction = useEffectEvent(() => action?.());
  useEffect(() => {
    if (isEnabled) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          runAction();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
