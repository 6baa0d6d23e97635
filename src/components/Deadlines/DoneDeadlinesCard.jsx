import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../Layout/Card.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { DeadlineRows } from './DeadlineRows.jsx';

export function DoneDeadlinesCard({ deadlines }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (deadlines.length === 0) return null;
  return (
    <Card
      icon="check-circle"
      iconColor="success"
      iconSize={24}
      title={t('screens.deadlines.doneCount', { count: deadlines.length })}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      {isExpanded && <DeadlineRows deadlines={deadlines} />}
    </Card>
  );
}
