import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../constants/theme.js';
import { ScrollContent } from '../Layout/ScrollContent.jsx';

/** The scrolling content of a RoomPanel, above a fixed `footer`. Rows bring their own padding. */
export function PanelContent({ isPadded = true, footer, children }) {
  const { colors } = useTheme();
  return (
    <>
      <ScrollContent contentStyle={[styles.content, !isPadded && styles.unpadded]}>
        {children}
      </ScrollContent>
      {footer && <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  unpadded: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  footer: { gap: SPACING.sm, padding: SPACING.md, borderTopWidth: 1 },
});
