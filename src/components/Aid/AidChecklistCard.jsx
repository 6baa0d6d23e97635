import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../Layout/Card.jsx';
import { AidItemRow } from './AidItemRow.jsx';

export function AidChecklistCard({ aid: { items, isReadOnly } }) {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  const doneCount = items.filter(({ done }) => done).length;
  return (
    <Card
      icon="format-list-checks"
      title={t('screens.aid.checklist')}
      subtitle={t('deadlines.progress', { doneCount, totalCount: items.length })}
    >
      {items.map((item) => (
        <AidItemRow key={item.id} item={item} isReadOnly={isReadOnly} />
      ))}
    </Card>
  );
}
