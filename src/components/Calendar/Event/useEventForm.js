import { getHour, MINUTES_PER_HOUR } from '@larkway/domain/calendarTimeline';
import { personalEventSchema } from '@larkway/domain/events';
import { getWallClock, HOUR_MS, resolveWallClock } from '@larkway/domain/time';
import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { createEvent, updateEvent } from '../../../store/calendar/events.js';

const DEFAULT_HOUR = 9;
const LAST_HOUR = 23;

function getDefaultHour(dayKey, wallClock) {
  if (dayKey !== wallClock.dayKey) return DEFAULT_HOUR;
  return Math.min(getHour(wallClock.minuteOfDay) + 1, LAST_HOUR);
}

function getDefaultValues({ event, dayKey, hour }, now, timeZone) {
  if (event)
    return {
      title: event.title,
      note: event.note ?? '',
      startAt: event.startAt,
      endAt: event.endAt,
    };
  const startHour = hour ?? getDefaultHour(dayKey, getWallClock(now, timeZone));
  const startAt = resolveWallClock(dayKey, startHour * MINUTES_PER_HOUR, timeZone);
  const endAt = new Date(startAt.getTime() + HOUR_MS);
  return { title: '', note: '', startAt: startAt.toISOString(), endAt: endAt.toISOString() };
}

/** `target` is `{ event }` to edit, or `{ dayKey, hour }` to create. `onSaved` receives the event. */
export function useEventForm(target, onSaved) {
  const dispatch = useDispatch();
  const { timeZone } = useFormatter();
  const now = useNow();
  const [defaultValues] = useState(() => getDefaultValues(target, now, timeZone));
  const idempotencyKeyRef = useRef(null);

  const saveChanges = (eventId, fields) =>
    dispatch(updateEvent.initiate({ eventId, fields })).unwrap();

  async function saveNewEvent(fields) {
    const isRetry = idempotencyKeyRef.current !== null;
    idempotencyKeyRef.current ??= nanoid();
    const request = { fields, idempotencyKey: idempotencyKeyRef.current };
    const event = await dispatch(createEvent.initiate(request)).unwrap();
    // If only the first reply was lost, the server returns that event, without the edits made since.
    return isRetry ? saveChanges(event.id, fields) : event;
  }

  return useSchemaForm({
    schema: personalEventSchema,
    defaultValues,
    onSubmit: async (fields) =>
      onSaved(await (target.event ? saveChanges(target.event.id, fields) : saveNewEvent(fields))),
  });
}
