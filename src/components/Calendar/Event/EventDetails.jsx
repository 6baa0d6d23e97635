import { getDayKey } from '@larkway/domain/time';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { useGetCollegeQuery } from '../../../store/account.js';
import { selectLocale } from '../../../store/preferences.js';
import { capitalizeText, createFormatter } from '../../../utils/format.js';
import { StatusChip } from '../../Feedback/StatusChip.jsx';
import { Card } from '../../Layout/Card.jsx';
import { ListRow } from '../../Layout/ListRow.jsx';
import { Text } from '../../Theme/Text.jsx';
import { formatPeriod, getEventTone } from '../eventPresentation.js';
import { ConflictBanner } from './ConflictBanner.jsx';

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
  const { colors } = useTheme();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dayKey = getDayKey(event.startAt, formatter.timeZone);
  const period = formatPeriod(event, dayKey, formatter);
  const collegePeriod = useCollegePeriod(event, dayKey);
  const tone = getEventTone(event);

  const rows = [
    {
      icon: 'clock-outline',
      title: capitalizeText(formatter.formatDayKey(dayKey, 'weekdayMonthDay')),
      subtitle: period,
    },
    collegePeriod &&
      collegePeriod !== period && {
        icon: 'earth',
        title: t('screens.event.collegeTime'),
        subtitle: collegePeriod,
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
        <View style={[styles.header, { borderColor: colors[tone] }]}>
          <View style={styles.chips}>
            <StatusChip tone={tone} label={t(`screens.calendar.kinds.${event.kind}`)} />
            {event.cancelledAt && (
              <StatusChip tone="danger" icon="close" label={t('screens.calendar.cancelled')} />
            )}
          </View>
          <Text role="heading" variant="title">
            {event.title}
          </Text>
        </View>
        {rows.map((row) => (
          <ListRow key={row.icon} hasDivider iconColor={tone} titleVariant="bodyStrong" {...row} />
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

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, padding: SPACING.lg, borderTopWidth: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
