import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme.js';

const column = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

export const contentStyles = StyleSheet.create({
  /** Centers content on a tablet. */
  column,
  /** The content container of a scrolling screen. Its bottom padding clears the raised Home button. */
  scrollContent: {
    ...column,
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  fill: { flex: 1 },
});
