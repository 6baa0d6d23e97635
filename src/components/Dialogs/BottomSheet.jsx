import Sheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { useInputRevealRef } from '../Layout/useInputRevealRef.js';
import { Text } from '../Theme/Text.jsx';
import { ModalBackdrop } from './ModalBackdrop.jsx';
import { SheetConfirmation } from './SheetConfirmation.jsx';
import { SheetHandle } from './SheetHandle.jsx';

/**
 * Mount it while it is open. It fits its content, and closes on a drag, a tap outside, or Back.
 * While `isDirty`, a drag does not close it and the other ways ask first.
 */
export function BottomSheet({
  title,
  isContentDraggable = true,
  isDirty = false,
  onClose,
  children,
}) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollRef = useInputRevealRef();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const [containerHeight, setContainerHeight] = useState();
  const topInset = insets.top + SPACING.xl;
  const requestClose = () => (isDirty ? setIsConfirmingClose(!isConfirmingClose) : onClose());
  const heading = isConfirmingClose ? t('unsavedChanges.title') : title;

  const content = isConfirmingClose ? (
    <SheetConfirmation
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={onClose}
      onCancel={() => setIsConfirmingClose(false)}
    />
  ) : (
    children
  );

  return (
    <ModalBackdrop label={heading} onClose={requestClose}>
      <GestureHandlerRootView
        style={[contentStyles.column, styles.container]}
        onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
      >
        <Sheet
          enablePanDownToClose={!isDirty}
          enableContentPanningGesture={isContentDraggable}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={topInset}
          // When a keyboard or a rotation shrinks the container, the library skips a move to its very top.
          maxDynamicContentSize={containerHeight && containerHeight - topInset - 1}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
          onClose={onClose}
        >
          <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {heading}
                </Text>
                <IconButton
                  icon="close"
                  color="muted"
                  label={t('actions.close')}
                  onPress={requestClose}
                />
              </View>
              {content}
            </View>
          </BottomSheetScrollView>
        </Sheet>
      </GestureHandlerRootView>
    </ModalBackdrop>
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
  title: { flex: 1, paddingVertical: SPACING.xs },
});
