import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { BlockButton } from '../../components/Messages/BlockButton.jsx';
import { PersonRow } from '../../components/Messages/PersonRow.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetBlockedPeopleQuery } from '../../store/messaging/endpoints.js';

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const query = useGetBlockedPeopleQuery();

  return (
    <Screen title={t('screens.blockedPeople.title')}>
      <QueryView query={query}>
        {(people) => (
          <ScrollContent onRefresh={query.refetch}>
            {people.length === 0 ? (
              <EmptyState
                title={t('screens.blockedPeople.emptyTitle')}
                message={t('screens.blockedPeople.emptyMessage')}
              />
            ) : (
              <Card>
                {people.map((person, index) => (
                  <PersonRow
                    key={person.id}
                    person={person}
                    hasDivider={index > 0}
                    action={<BlockButton person={person} />}
                  />
                ))}
              </Card>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
