import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DeadlineRow } from '../Deadlines/DeadlineRow.jsx';
import { Card } from '../Layout/Card.jsx';

export function NextDeadlinesCard({ deadlines, hasApplication }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const emptyText = t(
    hasApplication ? 'screens.home.noDeadlines' : 'screens.deadlines.noApplicationTitle'
  );
  return (
    <Card
      icon="timer-sand"
      title={t('screens.home.nextDeadlines')}
      subtitle={deadlines.length === 0 && emptyText}
      onPress={() => openLink('deadlines')}
    >
      {deadlines.map((deadline) => (
        <DeadlineRow key={deadline.id} hasDivider deadline={deadline} />
      ))}
    </Card>
  );
}
