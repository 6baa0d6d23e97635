import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { CardQueryView } from '../Feedback/CardQueryView.jsx';
import { Card } from '../Layout/Card.jsx';
import { DeadlineRows } from './DeadlineRows.jsx';
import { DoneDeadlineRows } from './DoneDeadlineRows.jsx';
import { MoveDeadlineSheet } from './MoveDeadlineSheet.jsx';
import { NewDeadlineSheet } from './NewDeadlineSheet.jsx';

/** Lists, sets and moves the deadlines of `owner`. The query's data is `{ items, tasks }`. */
export function StaffDeadlinesCard({ owner, query }) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [selectedDeadline, setSelectedDeadline] = useState(null);
  const hasDeadlines = query.data?.items.length > 0;

  function renderDeadlines({ items, tasks }) {
    const undoneDeadlines = items.filter(({ done }) => !done);
    const doneDeadlines = items.filter(({ done }) => done);
    return (
      <>
        <DeadlineRows deadlines={undoneDeadlines} onSelect={setSelectedDeadline} />
        {doneDeadlines.length > 0 && (
          <DoneDeadlineRows hasDivider deadlines={doneDeadlines} onSelect={setSelectedDeadline} />
        )}
        {tasks?.length !== 0 && (
          <Button
            variant="tonal"
            icon="plus"
            label={t('deadlines.form.newTitle')}
            onPress={() => setIsCreating(true)}
            style={styles.button}
          />
        )}
        {isCreating && (
          <NewDeadlineSheet owner={owner} tasks={tasks} onClose={() => setIsCreating(false)} />
        )}
      </>
    );
  }

  return (
    <Card
      icon="timer-sand"
      title={t('screens.deadlines.title')}
      subtitle={query.data && t(hasDeadlines ? 'deadlines.staffHint' : 'deadlines.staffEmpty')}
    >
      <CardQueryView query={query}>{renderDeadlines}</CardQueryView>
      {selectedDeadline && (
        <MoveDeadlineSheet
          owner={owner}
          deadline={selectedDeadline}
          onClose={() => setSelectedDeadline(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { margin: SPACING.lg, marginTop: SPACING.xs } });
