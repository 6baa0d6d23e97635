import {
  canWithdrawApplication,
  getAdmissionOutcome,
  isEnrolled,
} from '@larkway/domain/enrollment';
import { useSelector } from 'react-redux';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser } from '../../store/account.js';
import { Button } from '../Controls/Button.jsx';
import { AdmissionStatusCard } from './AdmissionStatusCard.jsx';
import { ApplicationSummary } from './ApplicationSummary.jsx';
import { WithdrawApplicationButton } from './WithdrawApplicationButton.jsx';

function getDisplayStatus(statuses) {
  if (isEnrolled(statuses.enrollmentStatus)) return statuses.enrollmentStatus;
  return getAdmissionOutcome(statuses) ?? statuses.applicationStatus;
}

export function SubmittedApplication({ application }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const user = useSelector(selectUser);
  const statuses = {
    applicationStatus: application.status,
    enrollmentStatus: application.enrollmentStatus,
  };
  const status = getDisplayStatus(statuses);

  return (
    <>
      <AdmissionStatusCard status={status}>
        {['submitted', 'under_review'].includes(status) && (
          <Button
            variant="gold"
            label={t('screens.application.seeDocuments')}
            onPress={() => openLink('documents')}
          />
        )}
        {status === 'offered' && (
          <Button
            variant="gold"
            label={t('screens.application.seeOffer')}
            onPress={() => openLink('enrollment')}
          />
        )}
      </AdmissionStatusCard>
      <ApplicationSummary user={user} application={application} />
      {canWithdrawApplication(statuses) && <WithdrawApplicationButton />}
    </>
  );
}
