import { EventRow } from '../EventRow.jsx';
import { DeadlineAgendaRow } from './DeadlineAgendaRow.jsx';

/** An item of `listAgendaItems`. `Row` draws it, and is AgendaRow by default. */
export function AgendaItem({ item: { event, deadline, isOverlapping }, dayKey, Row }) {
  return event ? (
    <EventRow event={event} dayKey={dayKey} isOverlapping={isOverlapping} Row={Row} />
  ) : (
    <DeadlineAgendaRow deadline={deadline} Row={Row} />
  );
}
