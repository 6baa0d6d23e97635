import { useFormatter } from '../../hooks/useFormatter.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { Card } from '../Layout/Card.jsx';
import { FactGrid } from './FactGrid.jsx';

export function ApplicantProfileCard({ applicant: { userId, profile } }) {
  const { t } = useTranslation();
  const { formatDayKey } = useFormatter();
  const openLink = useOpenLink();
  return (
    <Card
      isPadded
      icon="account-outline"
      title={t('screens.application.personalTitle')}
      action={
        <IconButton
          icon="pencil-outline"
          color="primary"
          label={t('screens.applicantIdentity.open')}
          onPress={() => openLink(`applicants/${userId}/identity`)}
        />
      }
    >
      <FactGrid
        facts={[
          { label: t('fields.legalName'), value: profile.legalName },
          { label: t('fields.preferredName'), value: profile.preferredName },
          { label: t('fields.dob'), value: profile.dob && formatDayKey(profile.dob) },
          { label: t('fields.phone'), value: profile.phone },
          {
            label: t(
              profile.emailConfirmed ? 'fields.email' : 'screens.applicant.unconfirmedEmail'
            ),
            value: profile.email,
          },
        ]}
      />
    </Card>
  );
}
