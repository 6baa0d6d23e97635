import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { StatusChip } from '../Feedback/StatusChip.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { Icon } from '../Theme/Icon.jsx';

const APPEARANCES = {
  document_accepted: { icon: 'file-check-outline', tone: 'success' },
  document_rejected: { icon: 'file-alert-outline', tone: 'danger' },
  document_reopened: { icon: 'file-eye-outline', tone: 'warning' },
  application_offered: { icon: 'party-popper', tone: 'success' },
  application_declined: { icon: 'email-outline', tone: 'muted' },
  aid_awarded: { icon: 'hand-coin-outline', tone: 'success' },
  aid_denied: { icon: 'hand-coin-outline', tone: 'muted' },
  aid_updated: { icon: 'hand-coin-outline', tone: 'info' },
  deadline_set: { icon: 'calendar-clock-outline', tone: 'warning' },
  deadline_reminder: { icon: 'timer-sand', tone: 'warning' },
  session_added: { icon: 'video-plus-outline', tone: 'info' },
  session_moved: { icon: 'calendar-arrow-right', tone: 'info' },
  session_cancelled: { icon: 'calendar-remove-outline', tone: 'danger' },
  applicant_confirmed: { icon: 'school-outline', tone: 'success' },
  applicant_withdrew: { icon: 'account-arrow-left-outline', tone: 'warning' },
  student_joined: { icon: 'account-plus-outline', tone: 'success' },
  unknown: { icon: 'bell-outline', tone: 'primary' },
};

export function NoticeRow({ notice, isNew }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const openLink = useOpenLink();
  const hasLargeText = useHasLargeText();
  const kind = notice.kind in APPEARANCES ? notice.kind : 'unknown';
  const { icon, tone } = APPEARANCES[kind];
  const { title, name, dueAt, startAt } = notice.params;
  const instant = dueAt ?? startAt;
  const when = instant && formatDateTime(instant, 'weekdayMonthDayShort');

  return (
    <ListRow
      leading={
        !hasLargeText && (
          <View style={[styles.icon, { backgroundColor: colors[`${tone}Tint`] }]}>
            <Icon name={icon} size={22} color={tone} />
          </View>
        )
      }
      title={t(`screens.notices.kinds.${kind}`, { title, name })}
      titleVariant={isNew ? 'bodyStrong' : 'body'}
      subtitle={t(`screens.notices.details.${kind}`, { when })}
      trailing={isNew && <StatusChip tone="primary" label={t('screens.notices.new')} />}
      onPress={() => openLink(notice.link)}
    />
  );
}

const styles = StyleSheet.create({
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
  },
});
