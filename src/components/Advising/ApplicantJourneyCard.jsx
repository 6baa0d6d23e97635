import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { JourneyStepper } from '../Journey/JourneyStepper.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { Text } from '../Theme/Text.jsx';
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
      <View>
        <Text variant="caption" color="onGradientMuted">
          {t('screens.applicant.lastMove', { day: formatRelativeDay(progress.lastMovedAt, now) })}
        </Text>
        <Text role="heading" variant="heading" color="onGradient">
          {progress.step
            ? t('screens.applicant.currentStep', { step: t(`applicantSteps.${progress.step}`) })
            : t(endedKey)}
        </Text>
      </View>
      <JourneyStepper journey={{ ...journey, currentStep: progress.step }} />
      <ApplicantChips progress={progress} />
    </GradientCard>
  );
}
