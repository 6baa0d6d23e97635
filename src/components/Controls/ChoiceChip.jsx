import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

/** `role` is 'checkbox' for a filter, or 'radio' for one choice of several. */
export function ChoiceChip({ label, isSelected, role = 'checkbox', trailingIcon, onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            {
              backgroundColor: isSelected || pressed ? colors.primaryTint : colors.surface,
              borderColor: isSelected ? colors.primaryTint : colors.chipBorder,
            },
          ]}
        >
          {isSelected && <Icon name="check" size={16} color="primary" />}
          <Text
            variant="captionStrong"
            color={isSelected ? 'primary' : 'text'}
            style={styles.label}
          >
            {label}
          </Text>
          {trailingIcon && (
            <Icon name={trailingIcon} size={16} color={isSelected ? 'primary' : 'text'} />
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1 },
});
