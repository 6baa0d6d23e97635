import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectHasUnsavedEdits } from '../../store/applicationDraft.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

export function SaveIndicator() {
  const { t } = useTranslation();
  const isLocalOnly = useSelector(selectHasUnsavedEdits);
  const hasLargeText = useHasLargeText();
  const label = t(isLocalOnly ? 'screens.application.savedOnPhone' : 'screens.application.saved');
  return (
    <View style={styles.indicator}>
      <Icon
        name={isLocalOnly ? 'cellphone-check' : 'cloud-check-outline'}
        size={18}
        color="muted"
      />
      <Text
        aria-label={label}
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {hasLargeText ? t('screens.application.saved') : label}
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
