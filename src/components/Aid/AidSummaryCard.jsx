import { isAidDecided } from '@larkway/domain/aid';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { FractionBar } from '../Deadlines/FractionBar.jsx';
import { formatTermName } from '../Enrollment/formatTermName.js';
import { GradientCard } from '../Layout/GradientCard.jsx';
import { Text } from '../Theme/Text.jsx';
import { AidStatusChip } from './AidStatusChip.jsx';
import { AmountRow } from './AmountRow.jsx';

// A longer amount does not fit a narrow phone at the large size.
const MAX_LARGE_AMOUNT_LENGTH = 6;

export function AidSummaryCard({ aid: { status, term, tuitionCost, aidAmount, outOfPocket } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const hasLargeText = useHasLargeText();
  const isEstimate = aidAmount !== null && !isAidDecided(status);
  const heading = t(isEstimate ? 'screens.aid.estimatedOutOfPocket' : 'screens.aid.outOfPocket');

  return (
    <GradientCard style={styles.card}>
      <View style={hasLargeText ? styles.stackedHeader : styles.header}>
        <Text color="onGradientMuted" style={styles.heading}>
          {term ? `${heading}, ${formatTermName(term)}` : heading}
        </Text>
        <AidStatusChip status={status} />
      </View>
      {outOfPocket === null ? (
        <>
          <Text variant="title" color="onGradient">
            {t('screens.aid.pendingTitle')}
          </Text>
          <Text color="onGradientMuted">{t('screens.aid.pendingMessage')}</Text>
        </>
      ) : (
        <>
          <Text
            testID="out-of-pocket"
            variant="display"
            color="onGradient"
            maxFontSizeMultiplier={1.2}
            style={formatMoney(outOfPocket).length <= MAX_LARGE_AMOUNT_LENGTH && styles.largeAmount}
          >
            {formatMoney(outOfPocket)}
          </Text>
          <FractionBar fraction={outOfPocket === 0 ? 1 : aidAmount / tuitionCost} />
        </>
      )}
      <View>
        <AmountRow color="onGradient" label={t('screens.aid.tuition')} dollars={tuitionCost} />
        <AmountRow color="onGradient" label={t('screens.aid.yourAid')} dollars={aidAmount} />
      </View>
      {(isEstimate || aidAmount > 0) && (
        <Text variant="caption" color="onGradientMuted">
          {t(isEstimate ? 'screens.aid.estimateNote' : 'screens.aid.grantNote')}
        </Text>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stackedHeader: { flexDirection: 'column-reverse', alignItems: 'flex-start', gap: SPACING.sm },
  heading: { flexShrink: 1 },
  largeAmount: { fontSize: 54, lineHeight: 58 },
});
