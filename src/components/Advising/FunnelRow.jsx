import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { FractionBar } from '../Deadlines/FractionBar.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Text } from '../Theme/Text.jsx';

export function FunnelRow({ label, count, maxCount, onPress }) {
  return (
    <TouchableRipple role="button" onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text style={contentStyles.fill}>{label}</Text>
          <Text variant="bodyStrong">{count}</Text>
        </View>
        <FractionBar fraction={count / maxCount} color="primary" trackColor="mutedTint" />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  texts: { flexDirection: 'row', gap: SPACING.sm },
});
