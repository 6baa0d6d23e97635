import { getJoinState } from '@larkway/domain/events';
import { SECOND_MS } from '@larkway/domain/time';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { JoinButton } from '../Calendar/JoinButton.jsx';
import { Card } from '../Layout/Card.jsx';

export function HostedSessionCard({ session }) {
  const { t } = useTranslation();
  const { formatRelativeDayTime } = useFormatter();
  const openLink = useOpenLink();
  const now = useNow(SECOND_MS);
  const joinState = getJoinState(session, now);
  if (joinState === 'ended') return null;

  return (
    <Card
      icon="video-outline"
      title={session.title}
      subtitle={t('screens.advisorHome.hosting', {
        time: formatRelativeDayTime(session.startAt, now),
      })}
      action={joinState === 'open' && <JoinButton event={session} />}
      onPress={() => openLink(`events/${session.id}`)}
    />
  );
}
