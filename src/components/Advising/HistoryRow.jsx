import { VIEW_ACTIONS } from '@larkway/domain/advising';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../Layout/ListRow.jsx';

// By the first word of the action.
const SUBJECT_ICONS = {
  document: 'file-document-outline',
  aid: 'hand-coin-outline',
  deadline: 'calendar-clock-outline',
  enrollment: 'school-outline',
  course: 'book-open-variant-outline',
  identity: 'account-edit-outline',
};

const getActionIcon = (action) =>
  VIEW_ACTIONS.includes(action)
    ? 'eye-outline'
    : (SUBJECT_ICONS[action.split('_')[0]] ?? 'text-box-outline');

export function HistoryRow({ entry: { action, actorName, subject, createdAt } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const description = t(`historyActions.${action}`, {
    defaults: [{ scope: 'historyActions.unknown' }],
  });
  return (
    <ListRow
      hasDivider
      icon={getActionIcon(action)}
      iconColor="muted"
      title={subject ? `${description}: ${subject}` : description}
      subtitle={[actorName, formatDateTime(createdAt)].filter(Boolean).join(' · ')}
    />
  );
}
