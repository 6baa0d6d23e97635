import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentStyles } from '../../Layout/contentStyles.js';
import { FocusedStatusBar } from '../../Layout/FocusedStatusBar.jsx';

/** Keeps the room, which has its own header, clear of the keyboard and system bars. */
export function RoomFrame({ children }) {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[contentStyles.fill, { backgroundColor: colors.background }]}
    >
      <FocusedStatusBar isOnDark />
      <View style={[contentStyles.fill, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}
