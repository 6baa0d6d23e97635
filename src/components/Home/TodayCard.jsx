import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { EventRow } from '../Calendar/EventRow.jsx';
import { Card } from '../Layout/Card.jsx';

export function TodayCard({ events, today }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Card
      icon="calendar-today-outline"
      title={t('screens.home.today')}
      subtitle={t('screens.home.eventCount', { count: events.length })}
      onPress={() => openLink('calendar')}
    >
      {events.map((event) => (
        <EventRow key={event.id} hasDivider event={event} dayKey={today} />
      ))}
    </Card>
  );
}
