import { getDayOfMonth } from '@larkway/domain/calendarGrid';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TEXT_VARIANTS } from '../../../constants/theme.js';
import { Text } from '../../Theme/Text.jsx';

function getTokens({ isSelected, isHighlighted, isMuted }) {
  if (isSelected) return { background: 'primary', foreground: 'onPrimary' };
  if (isHighlighted) return { background: 'primaryTint', foreground: 'primary' };
  return { foreground: isMuted ? 'muted' : 'text' };
}

/**
 * One view is both the number and its circle. The system's scaling would stretch the circle, so
 * `fontScale` is applied to the font size alone.
 */
export function DayNumber({ dayKey, size, fontScale, ...state }) {
  const { colors } = useTheme();
  const { background, foreground } = getTokens(state);
  return (
    <Text
      variant={state.isMuted ? 'body' : 'bodyStrong'}
      color={foreground}
      align="center"
      allowFontScaling={false}
      style={[
        styles.circle,
        { fontSize: TEXT_VARIANTS.body.fontSize * fontScale, minWidth: size, lineHeight: size },
        background && { backgroundColor: colors[background] },
      ]}
    >
      {getDayOfMonth(dayKey)}
    </Text>
  );
}

const styles = StyleSheet.create({ circle: { borderRadius: RADIUS.round } });
