import { getJoinState } from '@larkway/domain/events';
import { SECOND_MS } from '@larkway/domain/time';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { describeEvent } from '../Calendar/eventPresentation.js';
import { JoinButton } from '../Calendar/JoinButton.jsx';
import { Button } from '../Controls/Button.jsx';
import { LeadCardHeader } from '../Home/LeadCardHeader.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { Text } from '../Theme/Text.jsx';

/** `session` is undefined when the instructor has nothing ahead. */
export function NextClassCard({ session }) {
  const { t } = useTranslation();
  const { formatRelativeDayTime } = useFormatter();
  const openLink = useOpenLink();
  const now = useNow(SECOND_MS);

  if (!session) {
    return (
      <GradientCard>
        <View>
          <Text role="heading" variant="heading" color="onGradient">
            {t('screens.sessions.emptyTitle')}
          </Text>
          <Text color="onGradientMuted">{t('screens.sessions.emptyMessage')}</Text>
        </View>
        <Button
          variant="gold"
          icon="plus"
          label={t('screens.sessions.add')}
          onPress={() => openLink('sessions/new')}
        />
      </GradientCard>
    );
  }

  return (
    <GradientCard>
      <View>
        <LeadCardHeader
          caption={t('screens.instructorHome.nextClass', {
            time: formatRelativeDayTime(session.startAt, now),
          })}
          title={session.title}
        />
        <Text color="onGradientMuted">{describeEvent(session, now, t)}</Text>
      </View>
      {getJoinState(session, now) === 'open' ? (
        <JoinButton event={session} variant="gold" icon="video" />
      ) : (
        <Button
          variant="outlinedOnGradient"
          label={t('screens.instructorHome.details')}
          onPress={() => openLink(`events/${session.id}`)}
        />
      )}
    </GradientCard>
  );
}
