import { getGreetingName } from '@larkway/domain/names';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser } from '../../store/account.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { Banner } from '../Feedback/Banner.jsx';
import { QueryView } from '../Feedback/QueryView.jsx';
import { Screen } from '../Layout/Screen.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { NoticeBell } from '../Notices/NoticeBell.jsx';
import { NotificationsBanner } from '../Notices/NotificationsBanner.jsx';

const TIP_NAMES_BY_ROLE = {
  applicant: 'home',
  student: 'home',
  advisor: 'advisorHome',
  instructor: 'instructorHome',
};

/** The frame of every role's Home: greeting, bell, cog and banners around `children(query.data)`. */
export function HomeLayout({ query, unreadNoticeCount, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  return (
    <Screen
      title={t('screens.home.greeting', { name: getGreetingName(user) })}
      hasMascot
      tipName={TIP_NAMES_BY_ROLE[user.role]}
      actions={
        <>
          <NoticeBell unreadCount={unreadNoticeCount} />
          <IconButton
            icon="cog-outline"
            label={t('screens.settings.title')}
            onPress={() => navigation.navigate('settings')}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(data) => (
          <ScrollContent onRefresh={query.refetch}>
            {!user.emailConfirmed && (
              <Banner
                tone="info"
                icon="email-alert-outline"
                message={t('screens.home.confirmEmail')}
                actionLabel={t('screens.home.enterCode')}
                onAction={() => navigation.navigate('confirm-email')}
              />
            )}
            <NotificationsBanner />
            {children(data)}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
