import { useTranslation } from '../../hooks/useTranslation.js';
import { StatusChip } from '../Feedback/StatusChip.jsx';

const TONES = {
  not_started: 'muted',
  in_progress: 'warning',
  awarded: 'success',
  denied: 'danger',
};

export function AidStatusChip({ status }) {
  const { t } = useTranslation();
  return <StatusChip tone={TONES[status]} label={t(`screens.aid.statuses.${status}`)} />;
}
