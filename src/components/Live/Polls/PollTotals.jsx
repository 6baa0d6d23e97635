import { countVotes } from '@larkway/domain/polls';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { Icon } from '../../Theme/Icon.jsx';
import { Text } from '../../Theme/Text.jsx';

/** A bar for each option, with the leader and the user's own vote marked. */
export function PollTotals({ poll }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const voteCount = countVotes(poll);
  const highestTotal = Math.max(...poll.totals);

  return poll.options.map((option, index) => {
    const total = poll.totals[index];
    const share = `${voteCount > 0 ? Math.round((100 * total) / voteCount) : 0}%`;
    const isLeader = total > 0 && total === highestTotal;
    const isOwnVote = poll.ownVote === index;
    const description = [
      option,
      t('screens.liveRoom.polls.voteCount', { count: total }),
      isLeader && t('screens.liveRoom.polls.leader'),
      isOwnVote && t('screens.liveRoom.polls.ownVote'),
    ];
    return (
      <View
        key={option}
        accessible
        role="img"
        aria-label={description.filter(Boolean).join(', ')}
        style={styles.option}
      >
        <View style={!hasLargeText && styles.labels}>
          <View style={[styles.labels, !hasLargeText && contentStyles.fill]}>
            {isLeader && <Icon name="trending-up" size={18} color="gold" />}
            <Text variant={isLeader ? 'bodyStrong' : 'body'} style={contentStyles.fill}>
              {option}
            </Text>
          </View>
          <Text variant="captionStrong" color="muted">
            {[total, share].join(' · ')}
          </Text>
        </View>
        <View style={[styles.bar, { backgroundColor: colors.mutedTint }]}>
          <View
            style={[
              styles.bar,
              { width: share, backgroundColor: isLeader ? colors.gold : colors.primary },
            ]}
          />
        </View>
        {isOwnVote && (
          <View style={styles.labels}>
            <Icon name="check-circle" size={18} color="primary" />
            <Text variant="captionStrong" color="primary">
              {t('screens.liveRoom.polls.ownVote')}
            </Text>
          </View>
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  option: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: SPACING.xl,
  },
  bar: { height: SPACING.sm, borderRadius: RADIUS.round },
});
