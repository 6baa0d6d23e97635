import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Text } from '../Theme/Text.jsx';

/** `unit` is 'year', 'month' or 'week'. `onStep` receives -1 or 1. */
export function PeriodStepper({ unit, label, onStep }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t(`screens.calendar.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <Text aria-live="polite" variant="subheading" align="center" style={contentStyles.fill}>
        {label}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t(`screens.calendar.next.${unit}`)}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
