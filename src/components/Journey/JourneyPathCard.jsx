import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../Layout/Card.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { STEP_ICONS } from './stepIcons.js';
import { getStepState, getStepTitleKey } from './stepStates.js';

const STEP_LINKS = {
  application: 'application',
  documents: 'documents',
  aid: 'aid',
  enrollment: 'enrollment',
  orientation: 'calendar',
  first_class: 'calendar',
};

const STATE_COLORS = {
  complete: { background: 'successTint', icon: 'success' },
  current: { background: 'primary', icon: 'onPrimary' },
  upcoming: { background: 'mutedTint', icon: 'muted' },
};

/** The six steps by name, as a vertical path. */
export function JourneyPathCard({ journey }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const { steps } = journey;

  const renderConnector = (fromStep, toStep) => (
    <View
      style={[
        styles.connector,
        fromStep &&
          toStep && { backgroundColor: fromStep.isComplete ? colors.success : colors.divider },
      ]}
    />
  );

  return (
    <Card>
      {steps.map((step, index) => {
        const state = getStepState(step, journey);
        const hint = t(`screens.journey.${step.isComplete ? 'done' : 'hints'}.${step.name}`);
        return (
          <ListRow
            key={step.name}
            leading={
              <View style={styles.rail}>
                {renderConnector(steps[index - 1], step)}
                <View
                  style={[
                    styles.marker,
                    { backgroundColor: colors[STATE_COLORS[state].background] },
                  ]}
                >
                  <Icon
                    name={step.isComplete ? 'check' : STEP_ICONS[step.name]}
                    size={20}
                    color={STATE_COLORS[state].icon}
                  />
                </View>
                {renderConnector(step, steps[index + 1])}
              </View>
            }
            title={t(getStepTitleKey(step))}
            titleVariant="subheading"
            titleColor={state === 'current' ? 'primary' : 'text'}
            subtitle={state === 'current' ? `${t('screens.journey.youAreHere')} · ${hint}` : hint}
            onPress={() => openLink(STEP_LINKS[step.name])}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the row's padding, so that the connectors of adjacent rows meet.
  rail: { alignItems: 'center', alignSelf: 'stretch', marginVertical: -SPACING.md },
  connector: { flex: 1, width: 2 },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: RADIUS.round,
  },
});
