import { DAY_MS, HOUR_MS, toEpochMs } from '@larkway/domain/time';
import { useNow } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Returns how long a document has waited, as in "waiting 2 days". */
export function useWaitText(uploadedAt) {
  const { t } = useTranslation();
  const waitMs = useNow() - toEpochMs(uploadedAt);
  if (waitMs >= DAY_MS) return t('screens.review.waitDays', { count: Math.floor(waitMs / DAY_MS) });
  if (waitMs < HOUR_MS) return t('screens.review.waitShort');
  return t('screens.review.waitHours', { count: Math.floor(waitMs / HOUR_MS) });
}
