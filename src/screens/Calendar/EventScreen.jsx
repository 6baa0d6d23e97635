import { getJoinState } from '@larkway/domain/events';
import { ChangeSessionButton } from '../../components/Calendar/Event/ChangeSessionButton.jsx';
import { ClosedRoomBanner } from '../../components/Calendar/Event/ClosedRoomBanner.jsx';
import { EventDetails } from '../../components/Calendar/Event/EventDetails.jsx';
import { JoinCountdown } from '../../components/Calendar/Event/JoinCountdown.jsx';
import { PersonalEventActions } from '../../components/Calendar/Event/PersonalEventActions.jsx';
import { useClockSelector } from '../../components/Calendar/useClockSelector.js';
import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetEventQuery } from '../../store/calendar/events.js';

export function EventScreen({ route }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const query = useGetEventQuery(route.params.eventId);
  const joinState = useClockSelector((now) => query.data && getJoinState(query.data, now));
  const hasJoin = ['upcoming', 'open'].includes(joinState);

  if (query.error?.code === 'not_found') {
    return (
      <Screen title={t('screens.event.title')}>
        <ScrollContent onRefresh={query.refetch}>
          <EmptyState
            mood="thinking"
            title={t('screens.event.missingTitle')}
            message={t('screens.event.missingMessage')}
            actionLabel={t('screens.event.missingAction')}
            onAction={() => openLink('calendar')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('screens.event.title')}
      footer={hasJoin && <JoinCountdown event={query.data} joinState={joinState} />}
    >
      <QueryView query={query}>
        {(event) => (
          <ScrollContent onRefresh={query.refetch}>
            <ClosedRoomBanner joinState={joinState} />
            <EventDetails event={event} />
            <ChangeSessionButton event={event} />
            {event.kind === 'personal' && <PersonalEventActions event={event} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
