import { useFormatter } from '../../hooks/useFormatter.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { capitalizeText } from '../../utils/format.js';
import { ListRow } from '../Layout/ListRow.jsx';
import { DueChip } from './DueChip.jsx';
import { TASK_ICONS } from './taskIcons.js';
import { useIsOverdue } from './useIsOverdue.js';

/** Opens the deadline's task, unless `onPress` is given. `isDetailed` adds an icon and the exact time. */
export function DeadlineRow({ deadline, isDetailed = false, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const openLink = useOpenLink();
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const { title, dueAt, linkType, link, courseCode, isExtended } = deadline;
  const overdueColor = useIsOverdue(deadline, now) ? 'danger' : undefined;
  const details = [
    courseCode,
    isDetailed && capitalizeText(formatDateTime(dueAt, 'short')),
    isDetailed && isExtended && t('deadlines.extended'),
  ];

  return (
    <ListRow
      icon={isDetailed && !hasLargeText && TASK_ICONS[linkType]}
      iconColor={overdueColor}
      title={title}
      titleColor={overdueColor}
      titleVariant={overdueColor && 'bodyStrong'}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<DueChip deadline={deadline} now={now} />}
      onPress={() => openLink(link)}
      {...rowProps}
    />
  );
}
