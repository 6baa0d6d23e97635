import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DeadlineRow } from '../Deadlines/DeadlineRow.jsx';
import { Card } from '../Layout/Card.jsx';

export function NextDeadlinesCard({ deadlines }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Card
      icon="timer-sand"
      title={t('screens.home.nextDeadlines')}
      subtitle={deadlines.length === 0 && t('screens.home.noDeadlines')}
      onPress={() => openLink('deadlines')}
    >
      {deadlines.map((deadline) => (
        <DeadlineRow key={deadline.id} hasDivider deadline={deadline} />
      ))}
    </Card>
  );
}
