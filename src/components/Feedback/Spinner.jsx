import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../constants/theme.js';
import { useIsSlow } from '../../hooks/useIsSlow.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Appears only after 400 ms, so a fast response does not flash it. */
export function Spinner() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isVisible = useIsSlow(true);
  return (
    <View aria-busy style={styles.container}>
      {isVisible && (
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('states.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
