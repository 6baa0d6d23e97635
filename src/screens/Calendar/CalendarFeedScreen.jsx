import { FeedDetails } from '../../components/Calendar/FeedDetails.jsx';
import { Button } from '../../components/Controls/Button.jsx';
import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import {
  useCreateCalendarFeedMutation,
  useGetCalendarFeedQuery,
} from '../../store/calendar/feed.js';

export function CalendarFeedScreen() {
  const { t } = useTranslation();
  const query = useGetCalendarFeedQuery(undefined, { refetchOnMountOrArgChange: true });
  const [createFeed, creation] = useCreateCalendarFeedMutation();

  const footer = query.data?.url === null && (
    <>
      <InlineError error={creation.error} />
      <Button
        icon="link-variant"
        label={t('screens.calendarFeed.create')}
        isPending={creation.isLoading || query.isFetching}
        onPress={createFeed}
      />
    </>
  );

  return (
    <Screen title={t('screens.calendarFeed.title')} footer={footer}>
      <QueryView query={query}>
        {({ url }) => (
          <ScrollContent onRefresh={query.refetch}>
            {url ? (
              <FeedDetails url={url} />
            ) : (
              <EmptyState
                mood="wink"
                title={t('screens.calendarFeed.heading')}
                message={t('screens.calendarFeed.introduction')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
