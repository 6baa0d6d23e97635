import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetNoticeSummaryQuery } from '../../store/notices.js';
import { IconButton } from '../Controls/IconButton.jsx';

/** Fetches the unread count, unless the screen already has it and passes `unreadCount`. */
export function NoticeBell({ unreadCount }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { data } = useGetNoticeSummaryQuery(undefined, { skip: unreadCount !== undefined });
  const count = unreadCount ?? data?.unreadNoticeCount ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={t('screens.notices.bell', { count })}
      badgeCount={count}
      onPress={() => openLink('notices')}
    />
  );
}
