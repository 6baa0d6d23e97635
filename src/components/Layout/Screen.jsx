import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectIsTipDismissed, setTipDismissed } from '../../store/shell.js';
import { PipButton } from '../Brand/PipButton.jsx';
import { PipTip } from '../Brand/PipTip.jsx';
import { IconButton } from '../Controls/IconButton.jsx';
import { OfflineBanner } from '../Feedback/OfflineBanner.jsx';
import { contentStyles } from './contentStyles.js';
import { FocusedStatusBar } from './FocusedStatusBar.jsx';
import { ScreenHeader } from './ScreenHeader.jsx';

/**
 * The frame of a screen: header, offline banner, content, Pip's tip and a footer of buttons, clear
 * of the keyboard and system bars. With `hasMascot`, Pip in the header replaces the help icon.
 * Remaining props go to ScreenHeader.
 */
export function Screen({ tipName, hasMascot = false, actions, footer, children, ...headerProps }) {
  const { colors, dark } = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  // A pushed screen draws its frame first, so that its transition starts without waiting for content.
  const hasContent = useDeferredValue(true, isTab);
  const isTipDismissed = useSelector((state) => selectIsTipDismissed(state, tipName));
  const toggleTip = () => dispatch(setTipDismissed({ tipName, isDismissed: !isTipDismissed }));
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        contentStyles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <FocusedStatusBar isOnDark={dark} />
      <ScreenHeader
        hasBackButton={!isTab}
        leading={hasMascot && <PipButton label={t('actions.help')} onPress={toggleTip} />}
        {...headerProps}
      >
        {actions}
        {tipName && !hasMascot && (
          <IconButton icon="help-circle-outline" label={t('actions.help')} onPress={toggleTip} />
        )}
      </ScreenHeader>
      <OfflineBanner />
      <View aria-busy={!hasContent} style={contentStyles.fill}>
        {hasContent && children}
      </View>
      {tipName && !isTipDismissed && (
        <PipTip tipName={tipName} onDismiss={toggleTip} style={contentStyles.column} />
      )}
      <View
        style={[
          { paddingBottom: bottomInset },
          footer && [
            styles.footer,
            { backgroundColor: colors.surface, borderColor: colors.divider },
          ],
        ]}
      >
        {footer && <View style={[contentStyles.column, styles.footerContent]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  footerContent: { gap: SPACING.sm, padding: SPACING.md },
});
