import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../Layout/Card.jsx';
import { FunnelRow } from './FunnelRow.jsx';

export function FunnelCard({ overview: { funnel, termNames }, onOpenApplicants }) {
  const { t } = useTranslation();
  const counts = funnel.map(({ count }) => count);
  const totalCount = counts.reduce((total, count) => total + count);
  return (
    <Card
      icon="chart-bar"
      title={t('screens.advisorHome.funnel')}
      subtitle={[...termNames, t('screens.advisorHome.funnelTotal', { count: totalCount })].join(
        ' · '
      )}
      onPress={() => onOpenApplicants({})}
      style={styles.card}
    >
      {funnel.map(({ step, count }) => (
        <FunnelRow
          key={step}
          label={t(`applicantSteps.${step}`)}
          count={count}
          maxCount={Math.max(1, ...counts)}
          onPress={() => onOpenApplicants({ step })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.sm } });
