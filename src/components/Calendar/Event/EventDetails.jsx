import { getDayKey } from '@larkway/domain/time';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { useGetCollegeQuery } from '../../../store/account.js';
import { selectLocale } from '../../../store/preferences.js';
import { capitalizeText, createFormatter } from '../../../utils/format.js';
import { Card } from '../../Layout/Card.jsx';
import { ListRow } from '../../Layout/ListRow.jsx';
import { Text } from '../../Theme/Text.jsx';
import { formatPeriod, getEventTone } from '../eventPresentation.js';
import { ConflictBanner } from './ConflictBanner.jsx';
import { EventHeading } from './EventHeading.jsx';

/** Returns the event's times in the college's zone, or null until that zone is known. */
function useCollegePeriod(event, dayKey) {
  const { language } = useTranslation();
  const locale = useSelector(selectLocale);
  const timeZone = useGetCollegeQuery().data?.timeZone;
  return useMemo(
    () =>
      timeZone
        ? formatPeriod(event, dayKey, createFormatter(language, { ...locale, timeZone }))
        : null,
    [event, dayKey, language, locale, timeZone]
  );
}

export function EventDetails({ event }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dayKey = getDayKey(event.startAt, formatter.timeZone);
  const period = formatPeriod(event, dayKey, formatter);
  const collegePeriod = useCollegePeriod(event, dayKey);
  const dateStyle = useHasLargeText() ? 'weekdayMonthDayShort' : 'weekdayMonthDay';
  const tone = getEventTone(event);
  const showsCollegePeriod = event.kind !== 'personal' && collegePeriod && collegePeriod !== period;

  const rows = [
    {
      icon: 'calendar-blank-outline',
      title: capitalizeText(formatter.formatDayKey(dayKey, dateStyle)),
    },
    {
      icon: 'clock-outline',
      title: period,
      subtitle: showsCollegePeriod && t('screens.event.collegeTime', { time: collegePeriod }),
    },
    event.courseId && {
      icon: 'book-open-variant-outline',
      title: event.courseCode,
      subtitle: event.courseTitle,
    },
    event.hostName && {
      icon: 'account-outline',
      title: event.hostName,
      subtitle: t(event.courseId ? 'roles.instructor' : 'screens.event.host'),
    },
  ].filter(Boolean);

  return (
    <>
      <Card>
        <EventHeading event={event} />
        {rows.map((row, index) => (
          <ListRow
            key={row.icon}
            hasDivider={index > 0}
            iconColor={tone}
            titleVariant="bodyStrong"
            {...row}
          />
        ))}
      </Card>
      {event.kind === 'personal' && <ConflictBanner period={event} />}
      {event.note && (
        <Card isPadded icon="text" iconColor={tone} title={t('screens.event.note')}>
          <Text selectable>{event.note}</Text>
        </Card>
      )}
    </>
  );
}
