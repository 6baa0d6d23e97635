import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text } from '../../Theme/Text.jsx';
import { DEADLINE_TONE, getEventTone, getShortTitle } from '../eventPresentation.js';

const LABEL_HEIGHT = 15;
const LABEL_GAP = 2;

// Deadlines come first, so that a full day does not hide them.
const listLabels = ({ events, deadlines, holidays }) => [
  ...deadlines.map(({ id, title }) => ({ id, text: title, tone: DEADLINE_TONE })),
  ...holidays.map(({ id, name }) => ({ id, text: name, tone: 'muted' })),
  ...events.map((event) => ({
    id: event.id,
    text: getShortTitle(event),
    tone: getEventTone(event),
    isStruck: Boolean(event.cancelledAt),
  })),
];

/** As many of a day's labels as fit in `height`, then a count of the rest. */
export const DayLabels = memo(function DayLabels({ day, height, t }) {
  const { colors } = useTheme();
  const labels = day ? listLabels(day) : [];
  const lineCount = Math.max(0, Math.floor(height / (LABEL_HEIGHT + LABEL_GAP)));
  const hasCountLine = lineCount > 1 && labels.length > lineCount;
  const shownLabels = labels.slice(0, hasCountLine ? lineCount - 1 : lineCount);
  const textProps = { variant: 'label', numberOfLines: 1, allowFontScaling: false };

  return (
    <View style={styles.column}>
      {shownLabels.map(({ id, text, tone, isStruck }) => (
        <Text
          key={id}
          {...textProps}
          color={tone}
          style={[
            styles.label,
            isStruck && styles.struck,
            { backgroundColor: colors[`${tone}Tint`] },
          ]}
        >
          {text}
        </Text>
      ))}
      {hasCountLine && (
        <Text {...textProps} color="muted" style={styles.label}>
          {t('screens.calendar.moreCount', { count: labels.length - shownLabels.length })}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { flex: 1, gap: LABEL_GAP, paddingHorizontal: 1 },
  label: { paddingLeft: 3, borderRadius: 4, fontSize: 10, lineHeight: LABEL_HEIGHT },
  struck: { textDecorationLine: 'line-through' },
});
