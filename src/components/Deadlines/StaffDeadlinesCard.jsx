import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { Card } from '../Layout/Card.jsx';
import { CardQueryView } from './CardQueryView.jsx';
import { DeadlineRows } from './DeadlineRows.jsx';
import { MoveDeadlineSheet } from './MoveDeadlineSheet.jsx';
import { NewDeadlineSheet } from './NewDeadlineSheet.jsx';

/** Lists, sets and moves the deadlines of `owner`. The query's data is `{ items, tasks }`. */
export function StaffDeadlinesCard({ owner, query }) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [selectedDeadline, setSelectedDeadline] = useState(null);
  const hasDeadlines = query.data?.items.length > 0;

  return (
    <Card
      icon="timer-sand"
      title={t('screens.deadlines.title')}
      subtitle={query.data && t(hasDeadlines ? 'deadlines.staffHint' : 'deadlines.staffEmpty')}
    >
      <CardQueryView query={query}>
        {({ items, tasks }) => (
          <>
            <DeadlineRows deadlines={items} onSelect={setSelectedDeadline} />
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
        )}
      </CardQueryView>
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
