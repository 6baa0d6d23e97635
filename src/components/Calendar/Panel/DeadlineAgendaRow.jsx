import { useFormatter } from '../../../hooks/useFormatter.js';
import { useOpenLink } from '../../../hooks/useOpenLink.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { StatusChip } from '../../Feedback/StatusChip.jsx';
import { AgendaRow } from '../AgendaRow.jsx';
import { joinPhrases } from '../eventPresentation.js';
import { useDeadlineStatus } from '../useDeadlineStatus.js';

export function DeadlineAgendaRow({ deadline, Row = AgendaRow }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const openLink = useOpenLink();
  const { name, tone } = useDeadlineStatus(deadline);
  return (
    <Row
      time={formatTime(deadline.dueAt)}
      tone={tone}
      title={deadline.title}
      subtitle={joinPhrases([t('screens.calendar.deadline'), deadline.courseCode])}
      mark={
        name !== 'due' && (
          <StatusChip tone={tone} label={t(`screens.calendar.deadlineStatus.${name}`)} />
        )
      }
      onPress={() => openLink(deadline.link)}
    />
  );
}
