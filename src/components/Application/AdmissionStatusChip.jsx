import { useTranslation } from '../../hooks/useTranslation.js';
import { StatusChip } from '../Feedback/StatusChip.jsx';

const APPEARANCES = {
  draft: { tone: 'muted', icon: 'pencil' },
  submitted: { tone: 'info', icon: 'send' },
  under_review: { tone: 'warning', icon: 'eye' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  offered: { tone: 'success', icon: 'party-popper' },
  confirmed: { tone: 'success', icon: 'check-circle' },
  active: { tone: 'success', icon: 'school' },
  declined: { tone: 'danger', icon: 'close-circle' },
  withdrawn: { tone: 'muted', icon: 'undo' },
};

/** Shows the status of an application or an enrollment. */
export function AdmissionStatusChip({ status }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`admissionStatuses.${status}`)} {...APPEARANCES[status]} />;
}
