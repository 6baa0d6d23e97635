import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Text } from '../Theme/Text.jsx';

export function UnreadSeparator() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const line = <View style={[styles.line, { backgroundColor: colors.primary }]} />;
  return (
    <View style={styles.separator}>
      {line}
      <Text variant="captionStrong" color="primary">
        {t('screens.chat.newMessages')}
      </Text>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  line: { flex: 1, height: 1, opacity: 0.35 },
});
