import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Text } from '../../Theme/Text.jsx';
import { DEADLINE_TONE, getEventTone, getShortTitle } from '../eventPresentation.js';
import { FadingView } from '../FadingView.jsx';
import { COLLAPSED_FADE } from '../geometry.js';
import { useGridLabelStyle } from '../textFit.js';

const LABEL_GAP = 2;

// Deadlines come first, so that a full day does not hide them.
const listLabels = ({ events, deadlines, holidays }) => [
  ...deadlines.map(({ title }) => ({ text: title, tone: DEADLINE_TONE })),
  ...holidays.map(({ name }) => ({ text: name, tone: 'muted' })),
  ...events.map((event) => ({
    text: getShortTitle(event),
    tone: getEventTone(event),
    isStruck: Boolean(event.cancelledAt),
  })),
];

/** Returns at most `lineCount` labels. Given a second line, the last one counts those left out. */
function truncateLabels(labels, lineCount, t) {
  if (labels.length <= lineCount || lineCount < 2) return labels.slice(0, lineCount);
  const shownLabels = labels.slice(0, lineCount - 1);
  const count = labels.length - shownLabels.length;
  return [...shownLabels, { text: t('screens.calendar.moreCount', { count }) }];
}

/** A month row's divider and its labels, from `top` to `bottom`. They fade in as the panel collapses. */
export const WeekLabels = memo(function WeekLabels({ dayKeys, getDay, fraction, top, bottom }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const textStyle = useGridLabelStyle();
  const lineSpacing = textStyle.lineHeight + LABEL_GAP;
  const lineCount = Math.max(0, Math.floor((bottom - top) / lineSpacing));

  function renderDay(dayKey, columnIndex) {
    const day = getDay(dayKey);
    const labels = day ? truncateLabels(listLabels(day), lineCount, t) : [];
    return labels.map(({ text, tone, isStruck }, lineIndex) => (
      <Text
        key={`${dayKey}/${lineIndex}`}
        variant="label"
        color={tone ?? 'muted'}
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.label,
          textStyle,
          isStruck && styles.struck,
          tone && { backgroundColor: colors[`${tone}Tint`] },
          {
            top: top + lineIndex * lineSpacing,
            left: `${(100 * columnIndex) / dayKeys.length}%`,
            right: `${100 - (100 * (columnIndex + 1)) / dayKeys.length}%`,
          },
        ]}
      >
        {text}
      </Text>
    ));
  }

  return (
    <FadingView
      isInactive
      fraction={fraction}
      {...COLLAPSED_FADE}
      style={[StyleSheet.absoluteFill, styles.divider, { borderColor: colors.divider }]}
    >
      {dayKeys.flatMap(renderDay)}
    </FadingView>
  );
});

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1 },
  label: { position: 'absolute', marginHorizontal: 1, paddingLeft: 3, borderRadius: 4 },
  struck: { textDecorationLine: 'line-through' },
});
