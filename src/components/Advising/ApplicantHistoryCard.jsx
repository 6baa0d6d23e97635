import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetApplicantHistoryInfiniteQuery } from '../../store/advising.js';
import { listPageItems } from '../../store/paging.js';
import { ChoiceChip } from '../Controls/ChoiceChip.jsx';
import { CardQueryView } from '../Feedback/CardQueryView.jsx';
import { NextPageButton } from '../Feedback/NextPageButton.jsx';
import { Card } from '../Layout/Card.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { HistoryRow } from './HistoryRow.jsx';

export function ApplicantHistoryCard({ userId }) {
  const { t } = useTranslation();
  const [includeViews, setIncludeViews] = useState(false);
  const query = useGetApplicantHistoryInfiniteQuery({ userId, includeViews });

  return (
    <Card
      icon="history"
      title={t('screens.applicant.history')}
      action={
        <ChoiceChip
          label={t('screens.applicant.includeViews')}
          isSelected={includeViews}
          onPress={() => setIncludeViews(!includeViews)}
        />
      }
    >
      <CardQueryView query={query}>
        {(data) =>
          data.pages[0].items.length > 0 ? (
            listPageItems(data).map((entry) => <HistoryRow key={entry.id} entry={entry} />)
          ) : (
            <ListRow hasDivider title={t('screens.applicant.noHistory')} titleColor="muted" />
          )
        }
      </CardQueryView>
      <NextPageButton query={query} />
    </Card>
  );
}
