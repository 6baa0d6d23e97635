import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Pip } from '../Brand/Pip.jsx';
import { Button } from '../Controls/Button.jsx';
import { EntranceView } from '../Layout/EntranceView.jsx';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { Text } from '../Theme/Text.jsx';
import { AdmissionStatusChip } from './AdmissionStatusChip.jsx';
import { ApplyAgainButton } from './ApplyAgainButton.jsx';
import { Confetti } from './Confetti.jsx';

const MOODS = {
  under_review: 'thinking',
  pending: 'thinking',
  declined: 'worried',
  withdrawn: 'calm',
};

/** Explains an application or enrollment status, and offers "Apply again" once it has ended. */
export function AdmissionStatusCard({ status, children }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const hasLargeText = useHasLargeText();
  const isOffer = status === 'offered';
  const pipSize = isOffer ? 104 : 76;
  const title = (
    <Text role="heading" variant="title" color="onGradient">
      {t(`admissionTitles.${status}`)}
    </Text>
  );

  return (
    <GradientCard>
      {isOffer && !hasLargeText && <Confetti />}
      <View style={styles.row}>
        <View style={styles.texts}>
          <AdmissionStatusChip status={status} />
          {!hasLargeText && title}
        </View>
        <EntranceView animation={isOffer ? 'tada' : undefined} duration={1200}>
          <Pip mood={MOODS[status] ?? 'glad'} size={hasLargeText ? 56 : pipSize} />
        </EntranceView>
      </View>
      {hasLargeText && title}
      <Text color="onGradientMuted">{t(`admissionMessages.${status}`)}</Text>
      {['declined', 'withdrawn'].includes(status) && <ApplyAgainButton />}
      {status === 'declined' && (
        <Button
          variant="outlinedOnGradient"
          icon="message-text-outline"
          label={t('screens.application.askAdvisor')}
          onPress={() => openLink('messages/advisor')}
        />
      )}
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
});
