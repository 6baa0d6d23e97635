import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../constants/theme.js';
import { Icon } from '../../Theme/Icon.jsx';
import { Text } from '../../Theme/Text.jsx';
import { useGuardedPress } from '../pressGuard.js';
import { MAX_FIXED_FONT_SCALE } from '../textFit.js';

/** An AgendaRow in one line, for a collapsed panel that has no room for the row. */
export function CompactRow({ time, tone, title, isStruck, icon = 'chevron-right', onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={useGuardedPress(onPress)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.line, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Text
          variant="captionStrong"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={[styles.text, isStruck && styles.struck]}
        >
          {time ? `${time} · ${title}` : title}
        </Text>
        <Icon name={icon} size={18} color={tone} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, marginHorizontal: SPACING.md },
  pressed: { opacity: 0.6 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
