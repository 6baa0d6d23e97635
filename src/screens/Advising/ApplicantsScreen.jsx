import { applicantFilterSchema } from '@larkway/domain/advising';
import { useState } from 'react';
import { ApplicantFilterBar } from '../../components/Advising/ApplicantFilterBar.jsx';
import { ApplicantList } from '../../components/Advising/ApplicantList.jsx';
import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetApplicantsInfiniteQuery } from '../../store/advising.js';

const SEARCH_DELAY_MS = 250;

/** Opening the screen with filters as its route params replaces the search text and the filters. */
export function ApplicantsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState({});
  const [appliedParams, setAppliedParams] = useState();

  function resetFilters(nextFilters) {
    setSearchText('');
    setFilters(nextFilters);
  }

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    resetFilters(applicantFilterSchema.catch({}).parse(params));
  }

  const debouncedText = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const queryArgs = { ...filters, q: (searchText && debouncedText) || undefined };
  const query = useGetApplicantsInfiniteQuery(queryArgs);
  const isFiltered = Object.values(queryArgs).some(Boolean);

  const emptyStateProps = isFiltered
    ? {
        mood: 'thinking',
        title: t('screens.applicants.noMatchTitle'),
        message: t('screens.applicants.noMatchMessage'),
        actionLabel: t('screens.applicants.showEveryone'),
        onAction: () => resetFilters({}),
      }
    : { title: t('screens.applicants.emptyTitle'), message: t('screens.applicants.emptyMessage') };

  return (
    <Screen
      title={t('tabs.applicants')}
      tipName="applicants"
      subheader={
        <ApplicantFilterBar
          searchText={searchText}
          filters={filters}
          onChangeSearchText={setSearchText}
          onChangeFilters={setFilters}
        />
      }
    >
      <QueryView query={{ ...query, data: query.currentData }}>
        {({ pages }) =>
          pages[0].items.length > 0 ? (
            <ApplicantList query={query} />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState {...emptyStateProps} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
