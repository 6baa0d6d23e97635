import { Fragment } from 'react';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Banner } from '../Feedback/Banner.jsx';
import { Card } from '../Layout/Card.jsx';
import { SectionTitle } from '../Layout/SectionTitle.jsx';
import { DeadlineRows } from './DeadlineRows.jsx';
import { DeadlineSummaryCard } from './DeadlineSummaryCard.jsx';
import { DoneDeadlineRows } from './DoneDeadlineRows.jsx';
import { groupDeadlines, URGENCIES } from './groupDeadlines.js';
import { NoDeadlinesState } from './NoDeadlinesState.jsx';

export function DeadlineSections({ deadlines }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const groups = groupDeadlines(deadlines, useNow());
  const urgencies = URGENCIES.filter((urgency) => groups[urgency].length > 0);

  const renderSection = (urgency) => (
    <Fragment key={urgency}>
      <SectionTitle>{t(`screens.deadlines.sections.${urgency}`)}</SectionTitle>
      <Card>
        <DeadlineRows deadlines={groups[urgency]} hasLeadingDivider={false} />
      </Card>
      {urgency === 'overdue' && (
        <Banner
          tone="primary"
          icon="message-text-clock-outline"
          message={t('screens.deadlines.overdueHelp')}
          actionLabel={t('screens.deadlines.askForTime')}
          onAction={() => openLink('messages/advisor')}
        />
      )}
    </Fragment>
  );

  return (
    <>
      {urgencies.length > 0 ? (
        <DeadlineSummaryCard
          urgency={urgencies[0]}
          deadlines={groups[urgencies[0]]}
          doneCount={groups.done.length}
          totalCount={deadlines.length}
        />
      ) : (
        <NoDeadlinesState />
      )}
      {urgencies.map(renderSection)}
      {groups.done.length > 0 && (
        <Card>
          <DoneDeadlineRows deadlines={groups.done} />
        </Card>
      )}
    </>
  );
}
