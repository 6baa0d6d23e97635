import { countVotes } from '@larkway/domain/polls';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectAttendees } from '../../../store/live/selectors.js';

/** Returns "21 of 34 voted" for an open poll, "21 votes" for a closed one, and null without a poll. */
export function useTurnoutText(poll) {
  const { t } = useTranslation();
  const attendeeCount = useSelector(selectAttendees).length;
  if (!poll) return null;
  const voteCount = countVotes(poll);
  if (poll.status === 'closed') return t('screens.liveRoom.polls.voteCount', { count: voteCount });
  // Someone who voted may have left since.
  const voterCount = Math.max(attendeeCount, voteCount);
  return t('screens.liveRoom.polls.turnout', { voteCount, voterCount });
}
