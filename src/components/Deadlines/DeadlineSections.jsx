import { isOverdue } from '@larkway/domain/deadlines';
import { DAY_MS, toEpochMs } from '@larkway/domain/time';
import { Fragment } from 'react';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Banner } from '../Feedback/Banner.jsx';
import { Card } from '../Layout/Card.jsx';
import { SectionTitle } from '../Layout/SectionTitle.jsx';
import { DeadlineRows } from './DeadlineRows.jsx';
import { NoDeadlinesState } from './NoDeadlinesState.jsx';

const SECTION_NAMES = ['overdue', 'soon', 'later'];

function getSectionName(deadline, now) {
  if (isOverdue(deadline, now)) return 'overdue';
  return toEpochMs(deadline.dueAt) - now <= 7 * DAY_MS ? 'soon' : 'later';
}

/** Groups the undone `deadlines` by urgency. */
export function DeadlineSections({ deadlines }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const now = useNow();

  if (deadlines.length === 0) return <NoDeadlinesState />;
  return SECTION_NAMES.map((name) => {
    const sectionDeadlines = deadlines.filter((deadline) => getSectionName(deadline, now) === name);
    if (sectionDeadlines.length === 0) return null;
    return (
      <Fragment key={name}>
        <SectionTitle>{t(`screens.deadlines.sections.${name}`)}</SectionTitle>
        <Card>
          <DeadlineRows deadlines={sectionDeadlines} hasLeadingDivider={false} />
        </Card>
        {name === 'overdue' && (
          <Banner
            tone="primary"
            icon="hand-heart-outline"
            message={t('screens.deadlines.overdueHelp')}
            actionLabel={t('screens.deadlines.askForTime')}
            onAction={() => openLink('messages/advisor')}
          />
        )}
      </Fragment>
    );
  });
}
