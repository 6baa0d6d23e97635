import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { Text } from '../Theme/Text.jsx';

/** `options` is a list of `{ value, label }`; `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, { backgroundColor: colors.background }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View
                // Android loses the radius of a flattened view that gains a background later.
                collapsable={false}
                style={[
                  styles.segment,
                  pressed && { backgroundColor: colors.primaryTint },
                  isSelected && { backgroundColor: colors.primary },
                ]}
              >
                <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'muted'}>
                  {option.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', maxWidth: '100%', paddingHorizontal: 3 },
  track: { position: 'absolute', top: 6, bottom: 6, left: 0, right: 0, borderRadius: RADIUS.round },
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 9,
  },
  segment: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADIUS.round },
});
