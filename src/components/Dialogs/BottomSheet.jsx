import Sheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Text } from '../Theme/Text.jsx';
import { SheetHandle } from './SheetHandle.jsx';

/** Mount it while it is open. It fits its content, and closes on a drag, a tap outside, or Back. */
export function BottomSheet({ title, isContentDraggable = true, onClose, children }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[contentStyles.fill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <GestureHandlerRootView style={[contentStyles.column, styles.container]}>
          <Sheet
            enablePanDownToClose
            enableContentPanningGesture={isContentDraggable}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            topInset={insets.top + SPACING.xl}
            handleComponent={SheetHandle}
            backgroundComponent={null}
            style={[styles.sheet, { backgroundColor: colors.surface }]}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
                <View style={styles.header}>
                  <Text role="heading" variant="heading" style={contentStyles.fill}>
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    color="muted"
                    label={t('actions.close')}
                    onPress={onClose}
                  />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </Sheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
});
