import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` for Android's Back button, instead of navigating, while `isEnabled`. */
export function useBackHandler(isEnabled, onBack) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
