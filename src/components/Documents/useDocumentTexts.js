import { sumSizeBytes } from '@larkway/domain/documentFiles';
import { isPdfPage, listLocalPages } from '@larkway/domain/documentPages';
import { isOverdue } from '@larkway/domain/deadlines';
import { listPhotoAdvice } from '@larkway/domain/documents';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';

export const joinDetails = (details) => details.filter(Boolean).join(' · ');

/** Returns functions that describe checklist items, unsent documents and rejections in words. */
export function useDocumentTexts() {
  const { t } = useTranslation();
  const { formatBytes, formatRelativeDay, formatRelativeDayTime } = useFormatter();
  const now = useNow();

  function describeDeadline(deadline) {
    const key = isOverdue(deadline, now) ? 'screens.documents.wasDue' : 'screens.documents.due';
    return t(key, { time: formatRelativeDayTime(deadline.dueAt, now) });
  }

  function describeDocument(document) {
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
    const totalBytes = sumSizeBytes(listLocalPages(pages));
    const total = formatBytes(totalBytes);
    if (sentFraction === 1) return t('screens.documents.finishing');
    if (status === 'queued') {
      return t('screens.documents.progress', {
        sent: formatBytes(totalBytes * sentFraction),
        total,
      });
    }
    return `${isPdfPage(pages[0]) ? 'PDF' : t('pageCount', { count: pages.length })} · ${total}`;
  }

  function describeProgress({ document, upload }, { deadline, sentFraction }) {
    if (deadline && upload?.status !== 'queued') return describeDeadline(deadline);
    if (upload) return describeUpload(upload, sentFraction);
    return document && describeDocument(document);
  }

  const describeItem = (item, progress = {}) =>
    joinDetails([
      !item.requirement.required && t('screens.documents.optional'),
      describeProgress(item, progress),
    ]);

  const describeRejection = ({ rejectReason, rejectCode }) =>
    [rejectCode !== 'other' && t(`rejectMessages.${rejectCode}`), rejectReason]
      .filter(Boolean)
      .join('\n');

  const describeAdvice = (document) =>
    listPhotoAdvice(document)
      .map(({ pageNumber, advice }) => t(`photoAdvice.${advice}`, { pageNumber }))
      .join(' ');

  return { describeItem, describeDeadline, describeAdvice, describeRejection };
}
