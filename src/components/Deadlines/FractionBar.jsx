import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';

/** A decorative bar beside text that states its figures. The default tokens suit a GradientCard. */
export function FractionBar({ fraction, color = 'gold', trackColor = 'gradientOverlay' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { backgroundColor: colors[color], width: `${100 * fraction}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: RADIUS.round } });
