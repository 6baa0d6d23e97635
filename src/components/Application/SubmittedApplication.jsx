import {
  canWithdrawApplication,
  getAdmissionOutcome,
  isEnrolled,
} from '@larkway/domain/enrollment';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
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
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const statuses = {
    applicationStatus: application.status,
    enrollmentStatus: application.enrollmentStatus,
  };
  const status = getDisplayStatus(statuses);

  return (
    <>
      <AdmissionStatusCard status={status}>
        {status === 'offered' && (
          <Button
            variant="gold"
            label={t('screens.application.seeOffer')}
            onPress={() => navigation.navigate('enrollment')}
          />
        )}
      </AdmissionStatusCard>
      <ApplicationSummary user={user} application={application} />
      {canWithdrawApplication(statuses) && <WithdrawApplicationButton />}
    </>
  );
}
