import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useOpenLink } from '../../../hooks/useOpenLink.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Text } from '../../Theme/Text.jsx';
import { useGuardedPress } from '../pressGuard.js';
import { useGridLabelStyle } from '../textFit.js';
import { getBlockStyle } from './blockStyle.js';

/** An event or deadline in the week's grid. Each word is its own Text, so that none breaks in two. */
export function WeekBlock({ block, hourHeight }) {
  const { text, tone, link, startAt, cancelledAt } = block.entry;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const openLink = useGuardedPress(useOpenLink());
  const { fontSize } = useGridLabelStyle();
  const lineHeight = fontSize + 2;
  const frame = getBlockStyle(block, hourHeight);
  const words = text.split(' ', block.columnCount > 1 ? 1 : Math.floor(frame.height / lineHeight));
  const phrases = [
    text,
    formatDateTime(startAt, 'weekday'),
    cancelledAt && t('screens.calendar.cancelled'),
  ];

  return (
    <Pressable
      role="button"
      aria-label={phrases.filter(Boolean).join(', ')}
      onPress={() => openLink(link)}
      style={({ pressed }) => [
        styles.block,
        frame,
        {
          backgroundColor: colors[`${tone}Tint`],
          borderColor: pressed ? colors[tone] : colors.surface,
        },
      ]}
    >
      {words.map((word, index) => (
        <Text
          key={index}
          variant="label"
          color={tone}
          numberOfLines={1}
          ellipsizeMode="clip"
          allowFontScaling={false}
          style={[{ fontSize, lineHeight }, cancelledAt && styles.struck]}
        >
          {word}
        </Text>
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    columnGap: 2,
    paddingLeft: 2,
    paddingTop: 2,
    borderWidth: 1,
    borderRadius: 6,
    overflow: 'hidden',
  },
  struck: { textDecorationLine: 'line-through' },
});
