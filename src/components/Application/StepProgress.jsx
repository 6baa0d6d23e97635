import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { contentStyles } from '../Layout/contentStyles.js';

export function StepProgress({ stepIndex, stepCount }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[contentStyles.column, styles.track]}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? colors.primary : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.round },
});
