import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';

/** A decorative bar for a GradientCard whose text states the same figures. */
export function GradientProgressBar({ fraction }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.gradientOverlay }]}>
      <View style={[styles.bar, { backgroundColor: colors.gold, width: `${100 * fraction}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: RADIUS.round } });
