import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  subscribe(onChange) {
    AccessibilityInfo.isScreenReaderEnabled().then(onChange);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', onChange);
    return () => subscription.remove();
  },
};
