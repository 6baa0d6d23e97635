import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../../constants/theme.js';
import { Text } from '../../Theme/Text.jsx';

export function PeopleSection({ title, action, testID, children }) {
  const { colors } = useTheme();
  return (
    <View testID={testID} style={[styles.section, { borderColor: colors.divider }]}>
      <View style={styles.header}>
        <Text role="heading" variant="captionStrong" color="muted" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING.xs, borderTopWidth: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flexGrow: 1, paddingVertical: SPACING.sm },
});
