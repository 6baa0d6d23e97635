import { getDisplayName } from '@larkway/domain/names';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmButton } from '../../components/Dialogs/ConfirmButton.jsx';
import { Avatar } from '../../components/Feedback/Avatar.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { ListRow } from '../../components/Layout/ListRow.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { NotificationsBanner } from '../../components/Notices/NotificationsBanner.jsx';
import { DeleteAccountButton } from '../../components/Settings/DeleteAccountButton.jsx';
import { DisplayCard } from '../../components/Settings/DisplayCard.jsx';
import { NotificationsCard } from '../../components/Settings/NotificationsCard.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectUser, signOut } from '../../store/account.js';
import { formatEmail } from '../../utils/format.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const name = getDisplayName(user);

  return (
    <Screen title={t('screens.settings.title')}>
      <ScrollContent>
        <Card
          leading={<Avatar name={name} url={user.avatarUrl} size={48} />}
          title={name}
          subtitle={t(`roles.${user.role}`)}
        >
          <ListRow
            hasDivider
            icon="account-edit-outline"
            iconColor="muted"
            title={t('screens.profile.title')}
            onPress={() => navigation.navigate('profile')}
          />
          <ListRow
            hasDivider
            icon="email-outline"
            iconColor="muted"
            title={t('screens.changeEmail.title')}
            subtitle={formatEmail(user.email)}
            onPress={() => navigation.navigate('change-email')}
          />
          <ListRow
            hasDivider
            icon="lock-outline"
            iconColor="muted"
            title={t('screens.changePassword.title')}
            onPress={() => navigation.navigate('change-password')}
          />
        </Card>
        <NotificationsBanner />
        <NotificationsCard />
        <DisplayCard />
        <Card
          icon="calendar-sync-outline"
          title={t('screens.settings.calendarFeed')}
          subtitle={t('screens.settings.calendarFeedHint')}
          onPress={() => navigation.navigate('calendar-feed')}
        />
        <Card
          icon="information-outline"
          title={t('screens.about.title')}
          subtitle={t('screens.settings.aboutHint')}
          onPress={() => navigation.navigate('about')}
        />
        <ConfirmButton
          variant="outlined"
          icon="logout"
          label={t('actions.signOut')}
          dialog={{
            title: t('screens.settings.signOutTitle'),
            message: t('screens.settings.signOutMessage'),
            confirmLabel: t('actions.signOut'),
          }}
          onConfirm={() => dispatch(signOut())}
        />
        <DeleteAccountButton />
      </ScrollContent>
    </Screen>
  );
}
