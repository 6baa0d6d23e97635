import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Text } from '../Theme/Text.jsx';

/** One line of the aid calculation. A null `dollars` has not been worked out yet. */
export function AmountRow({ label, dollars, ...textProps }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <View accessible style={styles.row}>
      <Text {...textProps}>{label}</Text>
      <Text {...textProps} align="right" style={styles.amount}>
        {dollars === null ? t('screens.aid.notWorkedOut') : formatMoney(dollars)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: 2,
  },
  amount: { flexGrow: 1 },
});
