import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectIsHost, selectOpenPoll } from '../../../store/live/selectors.js';
import { Button } from '../../Controls/Button.jsx';
import { Card } from '../../Layout/Card.jsx';
import { useTurnoutText } from './useTurnoutText.js';

export function PollBanner({ onOpenPolls }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const poll = useSelector(selectOpenPoll);
  const isHost = useSelector(selectIsHost);
  const turnoutText = useTurnoutText(poll);
  if (!poll) return null;
  const actionKey = !isHost && poll.ownVote === null ? 'vote' : 'results';
  return (
    <Card
      icon="poll"
      title={t('screens.liveRoom.polls.banner', { question: poll.question })}
      subtitle={turnoutText}
      action={<Button label={t(`screens.liveRoom.polls.${actionKey}`)} onPress={onOpenPolls} />}
      style={{ backgroundColor: colors.primaryTint }}
    />
  );
}
