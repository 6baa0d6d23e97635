import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { EventRow } from '../Calendar/EventRow.jsx';
import { Card } from '../Layout/Card.jsx';

/** Counts all `events`, but omits the row of `nextSessionId`, which has its own card. */
export function TodayCard({ events, nextSessionId, today }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const listedEvents = events.filter(({ id }) => id !== nextSessionId);
  return (
    <Card
      icon="calendar-today-outline"
      title={t('screens.home.today')}
      subtitle={t('screens.home.eventCount', { count: events.length })}
      onPress={() => openLink('calendar')}
    >
      {listedEvents.map((event) => (
        <EventRow key={event.id} hasDivider event={event} dayKey={today} />
      ))}
    </Card>
  );
}
