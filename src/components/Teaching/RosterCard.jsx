import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { listPageItems } from '../../store/paging.js';
import { useGetRosterInfiniteQuery } from '../../store/teaching.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { Avatar } from '../Feedback/Avatar.jsx';
import { CardQueryView } from '../Feedback/CardQueryView.jsx';
import { NextPageButton } from '../Feedback/NextPageButton.jsx';
import { Card } from '../Layout/Card.jsx';
import { ListRow } from '../Layout/ListRow.jsx';

export function RosterCard({ course }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const hasLargeText = useHasLargeText();
  const query = useGetRosterInfiniteQuery(course.id, { refetchOnMountOrArgChange: true });

  const renderStudent = ({ id, displayName, avatarUrl }) => (
    <ListRow
      key={id}
      hasDivider
      leading={!hasLargeText && <Avatar name={displayName} url={avatarUrl} />}
      title={displayName}
      action={
        <IconButton
          icon="message-text-outline"
          color="primary"
          label={t('screens.applicant.message', { name: displayName })}
          onPress={() => openLink(`messages/with/${id}`)}
        />
      }
    />
  );

  return (
    <Card
      icon="account-group-outline"
      title={t('screens.courses.roster')}
      subtitle={t('screens.courses.studentCount', { count: course.studentCount })}
    >
      <CardQueryView query={query}>
        {(data) =>
          data.pages[0].items.length > 0 ? (
            listPageItems(data).map(renderStudent)
          ) : (
            <ListRow hasDivider title={t('screens.courses.emptyRoster')} titleColor="muted" />
          )
        }
      </CardQueryView>
      <NextPageButton query={query} />
    </Card>
  );
}
