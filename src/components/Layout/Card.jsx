import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme.js';
import { ListRow } from './ListRow.jsx';

/** A raised card. With `title`, the remaining props form its header row. ListRow children need no padding. */
export function Card({ isPadded = false, style, testID, children, ...headerProps }) {
  const { colors } = useTheme();
  const hasHeader = Boolean(headerProps.title);
  return (
    <View testID={testID} style={[styles.card, { backgroundColor: colors.surface }, style]}>
      {hasHeader && <ListRow titleVariant="subheading" iconSize={28} {...headerProps} />}
      {isPadded ? (
        <View style={[styles.body, hasHeader && styles.bodyBelowHeader]}>{children}</View>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: SHADOWS.card, overflow: 'hidden' },
  body: { gap: SPACING.md, padding: SPACING.lg },
  bodyBelowHeader: { paddingTop: 0 },
});
