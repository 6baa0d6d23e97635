import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { InlineError } from '../Feedback/InlineError.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

/** `options` is a list of `{ value, label, description }`; `label` names the group for screen readers. */
export function RadioGroup({ label, options, value, onChange, errorMessage }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && { backgroundColor: colors.primaryTint }]}
          >
            <View style={styles.content}>
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'primary' : 'muted'}
              />
              <View style={contentStyles.fill}>
                <Text variant={isSelected || option.description ? 'bodyStrong' : 'body'}>
                  {option.label}
                </Text>
                {option.description ? (
                  <Text variant="caption" color="muted">
                    {option.description}
                  </Text>
                ) : null}
              </View>
            </View>
          </TouchableRipple>
        );
      })}
      <InlineError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: RADIUS.field },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    padding: SPACING.md,
  },
});
