import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../Layout/Card.jsx';
import { FactGrid } from './FactGrid.jsx';

export function ApplicantApplicationCard({ application }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { program, highestEducation, schoolName, gradYear, submittedAt } = application;
  const values = {
    program: program?.name,
    term: program?.term,
    highestEducation: highestEducation && t(`educationLevels.${highestEducation}`),
    gradYear,
    schoolName,
  };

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
      <FactGrid
        facts={Object.entries(values).map(([name, value]) => ({
          label: t(`screens.application.${name}`),
          value,
        }))}
      />
    </Card>
  );
}
