import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Pip } from '../Brand/Pip.jsx';
import { IconButton } from '../Controls/IconButton.jsx';
import { OfflineBanner } from '../Feedback/OfflineBanner.jsx';
import { Card } from '../Layout/Card.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { FocusedStatusBar } from '../Layout/FocusedStatusBar.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { GradientView } from '../Theme/GradientView.jsx';
import { Text } from '../Theme/Text.jsx';

/** An account screen: a form card on the gradient, with `footer` links below it. */
export function AuthLayout({
  title,
  message,
  mood = 'calm',
  hasBackButton = true,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <GradientView style={contentStyles.fill}>
      <FocusedStatusBar isOnDark />
      <KeyboardAvoidingView behavior="padding" style={contentStyles.fill}>
        <SafeAreaView style={contentStyles.fill}>
          <OfflineBanner hasDetail={false} />
          <ScrollContent contentStyle={styles.content}>
            <View style={styles.topBar}>
              {hasBackButton && (
                <IconButton
                  icon="arrow-left"
                  color="onGradient"
                  label={t('actions.goBack')}
                  onPress={navigation.goBack}
                />
              )}
              {hasLargeText && (
                <View style={styles.smallMascot}>
                  <Pip mood={mood} size={MIN_TARGET_SIZE} />
                </View>
              )}
            </View>
            <View style={styles.topSpace} />
            <View style={styles.heading}>
              <View style={styles.titles}>
                <Text role="heading" variant="title" color="onGradient">
                  {title}
                </Text>
                <Text color="onGradientMuted">{message}</Text>
              </View>
              {!hasLargeText && <Pip mood={mood} size={84} />}
            </View>
            <Card isPadded>{children}</Card>
            <View style={styles.footer}>{footer}</View>
          </ScrollContent>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 480, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  topBar: { flexDirection: 'row', minHeight: SPACING.lg, marginLeft: -SPACING.md },
  smallMascot: { marginLeft: 'auto' },
  // Spare height is split 1:3 above and below the form.
  topSpace: { flexGrow: 1, marginTop: -SPACING.md },
  footer: { flexGrow: 3 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, gap: SPACING.xs },
});
