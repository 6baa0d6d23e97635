import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { Text } from '../../Theme/Text.jsx';

export function PeopleSection({ title, action, testID, children }) {
  return (
    <View testID={testID} style={styles.section}>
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
  section: { paddingBottom: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { paddingVertical: SPACING.xs },
});
