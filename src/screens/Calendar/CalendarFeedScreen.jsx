import { Pip } from '../../components/Brand/Pip.jsx';
import { FeedAddressCard } from '../../components/Calendar/FeedAddressCard.jsx';
import { Button } from '../../components/Controls/Button.jsx';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { Text } from '../../components/Theme/Text.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import {
  useCreateCalendarFeedMutation,
  useGetCalendarFeedQuery,
} from '../../store/calendar/feed.js';

export function CalendarFeedScreen() {
  const { t } = useTranslation();
  const query = useGetCalendarFeedQuery(undefined, { refetchOnMountOrArgChange: true });
  const [createFeed, creation] = useCreateCalendarFeedMutation();

  return (
    <Screen title={t('screens.calendarFeed.title')}>
      <QueryView query={query}>
        {({ url }) => (
          <ScrollContent onRefresh={query.refetch}>
            <Card
              isPadded
              leading={<Pip mood="wink" size={56} />}
              title={t('screens.calendarFeed.heading')}
            >
              <Text>{t('screens.calendarFeed.introduction')}</Text>
              <Text color="muted">{t('screens.calendarFeed.delay')}</Text>
              {!url && (
                <Button
                  icon="link-variant"
                  label={t('screens.calendarFeed.create')}
                  isPending={creation.isLoading || query.isFetching}
                  onPress={createFeed}
                />
              )}
              <InlineError error={creation.error} />
            </Card>
            {url && <FeedAddressCard url={url} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
