import { getDayOfMonth } from '@larkway/domain/calendarGrid';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../../constants/theme.js';
import { Text } from '../../Theme/Text.jsx';
import { MAX_FIXED_FONT_SCALE } from '../textFit.js';

function getTokens({ isSelected, isHighlighted, isMuted }) {
  if (isSelected) return { background: 'primary', foreground: 'onPrimary' };
  if (isHighlighted) return { background: 'primaryTint', foreground: 'primary' };
  return { background: 'surface', foreground: isMuted ? 'muted' : 'text' };
}

export function DayNumber({ dayKey, size, ...state }) {
  const { colors } = useTheme();
  const { background, foreground } = getTokens(state);
  return (
    <View
      style={[
        styles.circle,
        { minWidth: size, minHeight: size, backgroundColor: colors[background] },
      ]}
    >
      <Text
        variant={state.isMuted ? 'body' : 'bodyStrong'}
        color={foreground}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {getDayOfMonth(dayKey)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
