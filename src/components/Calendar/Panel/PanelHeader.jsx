import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { capitalizeText } from '../../../utils/format.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { contentStyles } from '../../Layout/contentStyles.js';
import { Text } from '../../Theme/Text.jsx';

// The collapsed panel must still have room for an item below the header.
const MAX_FONT_SCALE = 1.4;
const MIN_LONG_DATE_WIDTH = 480;

/** `toggle` holds the props of the button that switches between the timeline and the list. */
export function PanelHeader({ dayKey, isToday, summary, toggle, onAdd, onLayout }) {
  const { t } = useTranslation();
  const { formatDayKey } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const dateStyle =
    width / fontScale < MIN_LONG_DATE_WIDTH ? 'weekdayMonthDayShort' : 'weekdayMonthDay';
  const title = isToday
    ? `${t('time.today')}, ${formatDayKey(dayKey, 'monthDay')}`
    : formatDayKey(dayKey, dateStyle);

  return (
    <View onLayout={onLayout} style={[contentStyles.column, styles.header]}>
      <View style={contentStyles.fill}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {capitalizeText(title)}
        </Text>
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {capitalizeText(summary)}
        </Text>
      </View>
      {toggle && <IconButton color="muted" {...toggle} />}
      <IconButton
        icon="plus"
        color="primary"
        background="primaryTint"
        label={t('screens.calendar.addEvent')}
        onPress={onAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 20,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
