import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { GradientView } from '../Theme/GradientView.jsx';

/** The lead card of a screen. Its text uses the `onGradient` tokens and its action is gold. */
export function GradientCard({ style, ...viewProps }) {
  return <GradientView {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
});
