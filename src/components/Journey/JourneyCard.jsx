import { countDaysBetween } from '@larkway/domain/time';
import { Pressable, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useNow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AdmissionStatusCard } from '../Application/AdmissionStatusCard.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';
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
  const titles = (
    <View style={styles.titles}>
      <Text variant="caption" color="onGradientMuted">
        {captions.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="heading" color="onGradient">
        {t(currentStep ? getStepTitleKey(steps[stepNumber - 1]) : 'screens.journey.madeIt')}
      </Text>
    </View>
  );

  return (
    <GradientCard>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.header, pressed && styles.pressed]}
        >
          {titles}
          <Icon name="chevron-right" color="onGradient" />
        </Pressable>
      ) : (
        titles
      )}
      <JourneyStepper journey={journey} />
      {nextAction && <NextAction action={nextAction} />}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -4,
    paddingVertical: 4,
  },
  titles: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
});
