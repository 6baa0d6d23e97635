import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Sets the status bar's style while its screen is focused. */
export function FocusedStatusBar({ isOnDark }) {
  return useIsFocused() && <StatusBar barStyle={isOnDark ? 'light-content' : 'dark-content'} />;
}
