import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectHasUnsavedEdits } from '../../store/applicationDraft.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

export function SaveIndicator() {
  const { t } = useTranslation();
  const isLocalOnly = useSelector(selectHasUnsavedEdits);
  return (
    <View style={styles.indicator}>
      <Icon
        name={isLocalOnly ? 'cellphone-check' : 'cloud-check-outline'}
        size={18}
        color="muted"
      />
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} style={styles.label}>
        {t(isLocalOnly ? 'screens.application.savedOnPhone' : 'screens.application.saved')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '38%',
    paddingRight: SPACING.md,
  },
  label: { flexShrink: 1 },
});
