import { countDaysBetween } from '@larkway/domain/time';
import { useToday } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AdmissionStatusCard } from '../Application/AdmissionStatusCard.jsx';
import { LeadCardHeader } from '../Home/LeadCardHeader.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { JourneyStepper } from './JourneyStepper.jsx';
import { NextAction } from './NextAction.jsx';
import { getStepTitleKey } from './stepStates.js';

/** The current step, the stepper and the next action, or the outcome of an admission that has ended. */
export function JourneyCard({ dashboard: { journey, nextAction, termStart }, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  if (journey.outcome) return <AdmissionStatusCard status={journey.outcome} />;

  const { steps, currentStep } = journey;
  const stepNumber = steps.findIndex(({ name }) => name === currentStep) + 1;
  const daysToTerm = termStart ? countDaysBetween(today, termStart) : 0;
  const captions = [
    currentStep
      ? t('screens.application.stepNumber', { number: stepNumber, total: steps.length })
      : t('screens.journey.allDone'),
    daysToTerm > 0 && t('screens.journey.daysToTerm', { count: daysToTerm }),
  ];

  return (
    <GradientCard>
      <LeadCardHeader
        caption={captions.filter(Boolean).join(' · ')}
        title={t(currentStep ? getStepTitleKey(steps[stepNumber - 1]) : 'screens.journey.madeIt')}
        onPress={onPress}
      />
      <JourneyStepper journey={journey} />
      {nextAction && <NextAction action={nextAction} />}
    </GradientCard>
  );
}
