import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { receivePoll } from '../../../store/live/roomSlice.js';
import { selectIsHost } from '../../../store/live/selectors.js';
import { Button } from '../../Controls/Button.jsx';
import { InlineError } from '../../Feedback/InlineError.jsx';
import { StatusChip } from '../../Feedback/StatusChip.jsx';
import { RadioGroup } from '../../Forms/RadioGroup.jsx';
import { Card } from '../../Layout/Card.jsx';
import { Text } from '../../Theme/Text.jsx';
import { useRoomSession } from '../RoomSessionContext.js';
import { PollTotals } from './PollTotals.jsx';
import { useTurnoutText } from './useTurnoutText.js';

export function PollCard({ poll }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { request } = useRoomSession();
  const isHost = useSelector(selectIsHost);
  const turnoutText = useTurnoutText(poll);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const isOpen = poll.status === 'open';
  const canVote = isOpen && !isHost;
  const isVoting = canVote && (poll.ownVote === null || selectedIndex !== null);

  const { run, isPending, error } = useAsyncAction(async () => {
    const vote = { pollId: poll.id, optionIndex: selectedIndex };
    dispatch(receivePoll((await request('poll:vote', vote)).poll));
    setSelectedIndex(null);
  });

  return (
    <Card isPadded style={[styles.card, { borderColor: colors.divider }]}>
      <View style={styles.status}>
        <StatusChip
          tone={isOpen ? 'success' : 'muted'}
          label={t(`screens.liveRoom.polls.statuses.${poll.status}`)}
        />
        <Text variant="caption" color="muted">
          {turnoutText}
        </Text>
      </View>
      <Text role="heading" variant="subheading">
        {poll.question}
      </Text>
      {isVoting ? (
        <RadioGroup
          label={poll.question}
          options={poll.options.map((label, value) => ({ label, value }))}
          value={selectedIndex}
          onChange={setSelectedIndex}
        />
      ) : (
        <PollTotals poll={poll} />
      )}
      <InlineError error={error} />
      {isVoting && (
        <Button
          label={t('screens.liveRoom.polls.sendVote')}
          disabled={selectedIndex === null}
          isPending={isPending}
          onPress={run}
        />
      )}
      {canVote && !isVoting && (
        <Button
          variant="outlined"
          label={t('screens.liveRoom.polls.changeVote')}
          onPress={() => setSelectedIndex(poll.ownVote)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
