import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../Layout/Card.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { ATTENTION_APPEARANCES } from './attentionAppearances.js';

export function StuckApplicantsCard({ overview, onOpenApplicants }) {
  const { t } = useTranslation();
  const attentions = ['overdue', 'idle'].filter((attention) => overview[attention].count > 0);

  return (
    <Card
      icon="account-alert-outline"
      title={t('screens.advisorHome.stuck')}
      subtitle={attentions.length === 0 && t('screens.advisorHome.nobodyStuck')}
    >
      {attentions.map((attention) => {
        const { count, largestGroup } = overview[attention];
        return (
          <ListRow
            key={attention}
            hasDivider
            icon={ATTENTION_APPEARANCES[attention].icon}
            iconColor={ATTENTION_APPEARANCES[attention].tone}
            title={t(`screens.advisorHome.${attention}`, { count })}
            subtitle={t(`screens.advisorHome.${attention}Detail`, {
              count: largestGroup.count,
              name:
                attention === 'idle'
                  ? t(`applicantSteps.${largestGroup.value}`)
                  : largestGroup.value,
            })}
            onPress={() => onOpenApplicants({ attention })}
          />
        );
      })}
    </Card>
  );
}
