import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { THEMES } from '../../constants/theme.js';
import { contentStyles } from '../Layout/contentStyles.js';
import { FocusedStatusBar } from '../Layout/FocusedStatusBar.jsx';

/** A screen without a header that is dark in either theme, clear of the keyboard and system bars. */
export function DarkScreen({ children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <ThemeProvider theme={THEMES.dark}>
      <FocusedStatusBar isOnDark />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.screen}
      >
        <View style={[contentStyles.fill, padding]}>{children}</View>
      </KeyboardAvoidingView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEMES.dark.colors.background },
});
