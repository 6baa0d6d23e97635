import { useDispatch } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { createEvent, deleteEvent } from '../../../store/calendar/events.js';
import { useToast } from '../../Feedback/ToastProvider.jsx';

const UNDO_DURATION_MS = 10_000;

/** Returns a function that deletes a personal event and offers Undo, which creates it again. */
export function useDeleteEvent() {
  const { t, translateError } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();

  async function restoreEvent(event) {
    const { id, title, note, startAt, endAt } = event;
    const request = { fields: { title, note, startAt, endAt }, idempotencyKey: `restore-${id}` };
    const { error } = await dispatch(createEvent.initiate(request));
    if (!error) return;
    showToast({
      message: `${t('screens.event.restoreFailed')} ${translateError(error)}`,
      actionLabel: t('actions.retry'),
      onAction: () => restoreEvent(event),
      // This toast holds the only copy of the event.
      durationMs: Infinity,
    });
  }

  return async (event) => {
    const deletion = dispatch(deleteEvent.initiate(event));
    showToast({
      message: t('screens.event.deleted'),
      actionLabel: t('actions.undo'),
      async onAction() {
        if (!(await deletion).error) await restoreEvent(event);
      },
      durationMs: UNDO_DURATION_MS,
    });
    const { error } = await deletion;
    if (error)
      showToast({ message: `${t('screens.event.deleteFailed')} ${translateError(error)}` });
  };
}
