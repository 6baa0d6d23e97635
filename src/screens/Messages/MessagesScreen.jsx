import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Controls/IconButton.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ConversationList } from '../../components/Messages/ConversationList.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetBlockedPeopleQuery } from '../../store/messaging/endpoints.js';
import { refreshList } from '../../store/messaging/fetching.js';
import { selectListRows } from '../../store/messaging/listRows.js';
import { selectIsListFetched, selectListError } from '../../store/messaging/selectors.js';

export function MessagesScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const rows = useSelector(selectListRows);
  const isFetched = useSelector(selectIsListFetched);
  const error = useSelector(selectListError);
  const hasBlockedPeople = useGetBlockedPeopleQuery().data?.length > 0;
  const refresh = useAsyncAction(() => dispatch(refreshList()));
  const query = {
    data: isFetched || rows.length > 0 ? rows : undefined,
    error,
    isFetching: refresh.isPending,
    refetch: refresh.run,
  };

  return (
    <Screen
      title={t('tabs.messages')}
      tipName="messages"
      actions={
        hasBlockedPeople && (
          <IconButton
            icon="account-cancel-outline"
            label={t('screens.blockedPeople.title')}
            onPress={() => navigation.navigate('blocked-people')}
          />
        )
      }
    >
      <QueryView query={query}>
        {() => <ConversationList rows={rows} onRefresh={refresh.run} />}
      </QueryView>
    </Screen>
  );
}
