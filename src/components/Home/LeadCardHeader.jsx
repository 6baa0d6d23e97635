import { Pressable, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

/** The caption and title of a GradientCard. With `onPress` it is a button, with a chevron. */
export function LeadCardHeader({ caption, title, onPress }) {
  const texts = (
    <View style={styles.texts}>
      <Text variant="caption" color="onGradientMuted">
        {caption}
      </Text>
      <Text role={onPress ? undefined : 'heading'} variant="heading" color="onGradient">
        {title}
      </Text>
    </View>
  );
  if (!onPress) return texts;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {texts}
      <Icon name="chevron-right" color="onGradient" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  texts: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
});
