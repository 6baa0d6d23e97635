import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { contentStyles } from '../Layout/contentStyles.js';

// By default an iPhone shows a modal in portrait only, even over a landscape screen.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A dimmed modal layer above the keyboard. A tap outside `children`, or Back, calls `onClose`. */
export function ModalBackdrop({ label, style, onClose, children }) {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[contentStyles.fill, { backgroundColor: colors.backdrop }, style]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
