import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { ChoiceChip } from './ChoiceChip.jsx';
import { Text } from '../Theme/Text.jsx';

/** A compact single choice. `options` is a list of `{ value, label }`. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <View>
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
