import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { EntranceView } from '../Layout/EntranceView.jsx';
import { Text } from '../Theme/Text.jsx';
import { Pip } from './Pip.jsx';

const MAX_WINDOW_FRACTION = 0.42;

/** Shows `tips.<tipName>.title` and `.message`. It takes its own space, so it covers nothing. */
export function PipTip({ tipName, onDismiss, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <EntranceView animation="fadeInUp" style={[styles.container, style]}>
      {!hasLargeText && <Pip mood="wink" size={76} />}
      <View
        role="status"
        style={[
          styles.bubble,
          { maxHeight, backgroundColor: colors.surface, borderColor: colors.primaryTint },
        ]}
      >
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          <Text variant="subheading">{t(`tips.${tipName}.title`)}</Text>
          <Text>{t(`tips.${tipName}.message`)}</Text>
        </ScrollView>
        <View style={[styles.footer, !hasLargeText && styles.compactFooter]}>
          {hasLargeText && <Pip mood="wink" size={48} />}
          <Button
            variant="text"
            label={t('actions.gotIt')}
            onPress={onDismiss}
            style={styles.button}
          />
        </View>
      </View>
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingTop: SPACING.sm,
  },
  bubble: {
    flex: 1,
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderBottomLeftRadius: SPACING.xs,
  },
  content: { gap: SPACING.xs, paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  footer: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  compactFooter: { marginTop: -SPACING.xs },
  button: { marginLeft: 'auto' },
});
