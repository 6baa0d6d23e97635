import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { EntranceView } from '../Layout/EntranceView.jsx';
import { Text } from '../Theme/Text.jsx';
import { Pip } from './Pip.jsx';

/** Shows `tips.<tipName>.title` and `.message`. It takes its own space, so it covers nothing. */
export function PipTip({ tipName, onDismiss, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <EntranceView animation="fadeInUp" style={[styles.container, style]}>
      <Pip mood="wink" size={76} />
      <View
        role="status"
        style={[
          styles.bubble,
          { backgroundColor: colors.surface, borderColor: colors.primaryTint },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="subheading">{t(`tips.${tipName}.title`)}</Text>
          <Text>{t(`tips.${tipName}.message`)}</Text>
          <Button
            variant="text"
            label={t('actions.gotIt')}
            onPress={onDismiss}
            style={styles.button}
          />
        </ScrollView>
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
    paddingTop: SPACING.xs,
  },
  bubble: {
    flex: 1,
    maxHeight: 220,
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderBottomLeftRadius: SPACING.xs,
  },
  content: { gap: SPACING.xs, paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  button: { alignSelf: 'flex-end', marginTop: -SPACING.sm, marginRight: -SPACING.sm },
});
