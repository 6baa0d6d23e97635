import { MAX_GROUP_SIZE } from '@larkway/domain/conversations';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '../../components/Controls/SearchField.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { useToast } from '../../components/Feedback/ToastProvider.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { NewGroupForm } from '../../components/Messages/NewGroupForm.jsx';
import { PeopleResults } from '../../components/Messages/PeopleResults.jsx';
import { SelectedPeople } from '../../components/Messages/SelectedPeople.jsx';
import { SPACING } from '../../constants/theme.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useIsSlow } from '../../hooks/useIsSlow.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SEARCH_DEBOUNCE_MS, useSearchPeopleQuery } from '../../store/messaging/endpoints.js';

/** The previous search's results stay only while the next ones are about to arrive. */
function usePeopleSearch(searchText) {
  const query = useSearchPeopleQuery(useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS));
  const isSlow = useIsSlow(query.isFetching);
  return isSlow || query.isError ? { ...query, data: query.currentData } : query;
}

export function NewChatScreen({ navigation }) {
  const { t, translateFieldError } = useTranslation();
  const showToast = useToast();
  const [searchText, setSearchText] = useState('');
  // The people picked for a group, or null while picking one person.
  const [members, setMembers] = useState(null);
  const query = usePeopleSearch(searchText);

  function selectPerson(person) {
    if (!members) {
      navigation.replace('direct-chat', { userId: person.id });
    } else if (members.some(({ id }) => id === person.id)) {
      setMembers(members.filter(({ id }) => id !== person.id));
    } else if (members.length + 1 === MAX_GROUP_SIZE) {
      showToast({ message: translateFieldError('group_too_large', { maxSize: MAX_GROUP_SIZE }) });
    } else {
      setMembers([person, ...members]);
      setSearchText('');
    }
  }

  return (
    <Screen
      titleContent={
        <SearchField
          autoFocus
          label={t('screens.newChat.search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      }
      subheader={members && <SelectedPeople people={members} onRemove={selectPerson} />}
      footer={members && <NewGroupForm members={members} />}
    >
      <QueryView query={query}>
        {(results) => (
          <ScrollContent>
            {!members && (
              <Card
                icon="account-multiple-plus-outline"
                title={t('screens.newChat.newGroup')}
                onPress={() => setMembers([])}
              />
            )}
            <PeopleResults {...results} selectedPeople={members} onSelect={selectPerson} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginRight: SPACING.sm } });
