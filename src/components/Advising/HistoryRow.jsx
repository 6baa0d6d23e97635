import { VIEW_ACTIONS } from '@larkway/domain/advising';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { STATUS_APPEARANCES } from '../Documents/appearance.js';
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

function getActionAppearance(action) {
  if (VIEW_ACTIONS.includes(action)) return { tone: 'muted', icon: 'eye-outline' };
  const [subject, verb] = action.split('_');
  if (subject === 'document' && verb in STATUS_APPEARANCES) return STATUS_APPEARANCES[verb];
  return { tone: 'muted', icon: SUBJECT_ICONS[subject] ?? 'text-box-outline' };
}

export function HistoryRow({ entry: { action, actorName, subject, createdAt } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { tone, icon } = getActionAppearance(action);
  const description = t(`historyActions.${action}`, {
    defaults: [{ scope: 'historyActions.unknown' }],
  });
  return (
    <ListRow
      hasDivider
      icon={icon}
      iconColor={tone}
      title={subject ? `${description}: ${subject}` : description}
      subtitle={[actorName, formatDateTime(createdAt)].filter(Boolean).join(' · ')}
    />
  );
}
