import { Fragment } from 'react';
import { useFormatter } from '../../hooks/useFormatter.js';
import { capitalizeText } from '../../utils/format.js';
import { Card } from '../Layout/Card.jsx';
import { SectionTitle } from '../Layout/SectionTitle.jsx';
import { SessionRow } from './SessionRow.jsx';

/** One card for each month of `sessions`, which are in order of start. */
export function SessionMonthList({ sessions }) {
  const { formatDate } = useFormatter();
  const months = sessions.map((session) => formatDate(session.startAt, 'monthYear'));

  return [...new Set(months)].map((month) => (
    <Fragment key={month}>
      <SectionTitle>{capitalizeText(month)}</SectionTitle>
      <Card>
        {sessions
          .filter((session, index) => months[index] === month)
          .map((session, index) => (
            <SessionRow key={session.id} session={session} hasDivider={index > 0} />
          ))}
      </Card>
    </Fragment>
  ));
}
