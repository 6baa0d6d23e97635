import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { LeadCardHeader } from '../Home/LeadCardHeader.jsx';
import { JourneyStepper } from '../Journey/JourneyStepper.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { ApplicantChips } from './ApplicantChips.jsx';

export function ApplicantJourneyCard({ applicant: { journey, progress } }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  const now = useNow();
  const endedKey = journey.outcome
    ? 'screens.applicant.journeyClosed'
    : 'screens.applicant.journeyComplete';

  return (
    <GradientCard>
      <LeadCardHeader
        caption={t('screens.applicant.lastMove', {
          day: formatRelativeDay(progress.lastMovedAt, now),
        })}
        title={
          progress.step
            ? t('screens.applicant.currentStep', { step: t(`applicantSteps.${progress.step}`) })
            : t(endedKey)
        }
      />
      <JourneyStepper journey={{ ...journey, currentStep: progress.step }} />
      <ApplicantChips progress={progress} />
    </GradientCard>
  );
}
