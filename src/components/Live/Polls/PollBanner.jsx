import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectHasPollToAnswer, selectOpenPoll } from '../../../store/live/selectors.js';
import { Button } from '../../Controls/Button.jsx';
import { contentStyles } from '../../Layout/contentStyles.js';
import { Icon } from '../../Theme/Icon.jsx';
import { Text } from '../../Theme/Text.jsx';
import { useTurnoutText } from './useTurnoutText.js';

/** A long question is cut short here, to leave room for the video. The Polls panel shows it whole. */
export function PollBanner({ onOpenPolls }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const poll = useSelector(selectOpenPoll);
  const actionKey = useSelector(selectHasPollToAnswer) ? 'vote' : 'results';
  const turnoutText = useTurnoutText(poll);
  if (!poll) return null;
  return (
    <View
      style={[styles.banner, !hasLargeText && styles.row, { backgroundColor: colors.primaryTint }]}
    >
      {!hasLargeText && <Icon name="poll" size={28} color="primary" />}
      <View style={!hasLargeText && contentStyles.fill}>
        <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {t('screens.liveRoom.polls.banner', { question: poll.question })}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
          {turnoutText}
        </Text>
      </View>
      <Button label={t(`screens.liveRoom.polls.${actionKey}`)} onPress={onOpenPolls} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
});
