import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../Layout/ListRow.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { DeadlineRows } from './DeadlineRows.jsx';

/** A row that counts the done `deadlines`, and expands to list them. */
export function DoneDeadlineRows({ deadlines, hasDivider, onSelect }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        hasDivider={hasDivider}
        icon="check-circle"
        iconColor="success"
        title={t('screens.deadlines.doneCount', { count: deadlines.length })}
        titleVariant="bodyStrong"
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <DeadlineRows deadlines={deadlines} onSelect={onSelect} />}
    </>
  );
}
