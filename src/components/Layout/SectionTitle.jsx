import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Text } from '../Theme/Text.jsx';

export function SectionTitle({ children }) {
  return (
    <Text role="heading" variant="captionStrong" color="muted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
