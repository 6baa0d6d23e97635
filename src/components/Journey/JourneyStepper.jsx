import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Icon } from '../Theme/Icon.jsx';
import { STEP_ICONS } from './stepIcons.js';
import { getStepState } from './stepStates.js';

const STATE_COLORS = {
  complete: { background: 'gold', icon: 'onGold' },
  current: { background: 'onGradient', icon: 'gradientStart' },
  upcoming: { background: 'gradientOverlay', icon: 'onGradient' },
};

/** The six steps in a row, for a GradientCard. */
export function JourneyStepper({ journey }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {journey.steps.map((step, index) => {
        const state = getStepState(step, journey);
        const isLast = index === journey.steps.length - 1;
        return (
          <Fragment key={step.name}>
            <View
              accessible
              role="img"
              aria-label={`${t(`journeySteps.${step.name}`)}: ${t(`journeyStates.${state}`)}`}
              style={[
                styles.step,
                { backgroundColor: colors[STATE_COLORS[state].background] },
                state === 'current' && { boxShadow: `0 0 0 4px ${colors.gradientOverlay}` },
              ]}
            >
              <Icon
                name={step.isComplete ? 'check' : STEP_ICONS[step.name]}
                size={18}
                color={STATE_COLORS[state].icon}
              />
            </View>
            {!isLast && (
              <View
                style={[
                  styles.connector,
                  { backgroundColor: step.isComplete ? colors.gold : colors.gradientOverlay },
                ]}
              />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: RADIUS.round,
  },
  connector: { flex: 1, height: 3 },
});
