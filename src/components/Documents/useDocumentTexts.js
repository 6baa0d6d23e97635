import { sumSizeBytes } from '@larkway/domain/documentFiles';
import { isPdfPage } from '@larkway/domain/documentPages';
import { isOverdue } from '@larkway/domain/deadlines';
import { needsUpload } from '@larkway/domain/documents';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Returns functions that describe checklist items, unsent documents and rejections in words. */
export function useDocumentTexts() {
  const { t } = useTranslation();
  const { formatBytes, formatRelativeDay, formatRelativeDayTime } = useFormatter();
  const now = useNow();

  function describeDeadline(deadline) {
    const key = isOverdue(deadline, now) ? 'screens.documents.wasDue' : 'screens.documents.due';
    return t(key, { time: formatRelativeDayTime(deadline.dueAt, now) });
  }

  function describeItem(item, deadline) {
    const { document } = item;
    if (deadline && needsUpload(item)) return describeDeadline(deadline);
    if (!document) return null;
    if (document.isReceived) return t('documentStatuses.received');
    if (document.decidedAt) {
      return t('screens.documents.checked', { day: formatRelativeDay(document.decidedAt, now) });
    }
    return t('screens.documents.sent', {
      pages: t('pageCount', { count: document.pageCount }),
      day: formatRelativeDay(document.uploadedAt, now),
    });
  }

  function describeUpload({ pages, status }, sentFraction) {
    const totalBytes = sumSizeBytes(pages);
    const total = formatBytes(totalBytes);
    if (status === 'queued') {
      return t('screens.documents.progress', {
        sent: formatBytes(totalBytes * sentFraction),
        total,
      });
    }
    return `${isPdfPage(pages[0]) ? 'PDF' : t('pageCount', { count: pages.length })} · ${total}`;
  }

  const describeRejection = ({ rejectReason, rejectCode }) =>
    [rejectCode !== 'other' && t(`rejectMessages.${rejectCode}`), rejectReason]
      .filter(Boolean)
      .join(' ');

  return { describeItem, describeUpload, describeRejection };
}
