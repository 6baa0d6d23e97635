import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../Layout/Card.jsx';
import { FactGrid } from './FactGrid.jsx';

export function ApplicantApplicationCard({ application }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { program, highestEducation, schoolName, gradYear, submittedAt } = application;
  const facts = [
    { label: t('screens.application.program'), value: program?.name },
    { label: t('screens.application.term'), value: program?.term },
    {
      label: t('screens.application.highestEducation'),
      value: highestEducation && t(`educationLevels.${highestEducation}`),
    },
    { label: t('screens.applicant.gradYear'), value: gradYear },
    { label: t('screens.application.schoolName'), value: schoolName },
  ];

  return (
    <Card
      isPadded
      icon="text-box-outline"
      title={t('screens.application.title')}
      subtitle={
        submittedAt
          ? t('screens.applicant.submittedOn', { date: formatDate(submittedAt) })
          : t('screens.applicant.notSubmitted')
      }
    >
      <FactGrid facts={facts} />
    </Card>
  );
}
