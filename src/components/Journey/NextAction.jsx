import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { contentStyles } from '../Layout/contentStyles.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

const ACTIONS = {
  start_application: { icon: 'pencil', link: 'application' },
  continue_application: { icon: 'pencil', link: 'application' },
  resend_document: { icon: 'camera', link: 'documents' },
  send_document: { icon: 'camera', link: 'documents' },
  complete_aid: { icon: 'hand-coin', link: 'aid' },
  confirm_enrollment: { icon: 'party-popper', link: 'enrollment' },
};

/** One button for the applicant's move, or what they are waiting for. It goes on a GradientCard. */
export function NextAction({ action: { kind, requirementId, label } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const hasLargeText = useHasLargeText();
  const text = t(`nextActions.${kind}`, { label });

  if (kind in ACTIONS) {
    const { icon, link } = ACTIONS[kind];
    return (
      <Button
        variant="gold"
        icon={icon}
        label={text}
        onPress={() => openLink(requirementId ? `${link}/${requirementId}` : link)}
      />
    );
  }
  return (
    <View style={[styles.waiting, { backgroundColor: colors.gradientOverlay }]}>
      {!hasLargeText && <Icon name="clock-outline" size={22} color="gold" />}
      <Text color="onGradient" style={contentStyles.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
  },
});
