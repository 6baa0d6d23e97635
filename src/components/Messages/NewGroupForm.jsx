import { MAX_GROUP_TITLE_LENGTH, newConversationSchema } from '@larkway/domain/conversations';
import { validateInput } from '@larkway/domain/validation';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { createGroup } from '../../store/messaging/actions.js';
import { Button } from '../Controls/Button.jsx';
import { UnsavedChangesGuard } from '../Dialogs/UnsavedChangesGuard.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { TextField } from '../Forms/TextField.jsx';

/** Creates a group of `members`, and replaces the screen with its chat. */
export function NewGroupForm({ members }) {
  const { t, translateFieldError } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [conversationId, setConversationId] = useState(null);
  const [title, setTitle] = useState('');
  const [titleError, setTitleError] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasTooFewMembers = members.length < 2;
  // Retrying the same group reuses its key, so a lost response does not create a second one.
  const { group, idempotencyKey } = useMemo(
    () => ({ group: { title, memberIds: members.map(({ id }) => id) }, idempotencyKey: nanoid() }),
    [title, members]
  );

  const { run, isPending, error } = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (hasTooFewMembers) return;
    const { data, fields } = validateInput(newConversationSchema, group);
    if (fields) setTitleError(fields.title);
    else setConversationId((await dispatch(createGroup(data, idempotencyKey))).id);
  });

  // An effect runs after the guard has been released.
  useEffect(() => {
    if (conversationId) navigation.replace('chat', { conversationId });
  }, [navigation, conversationId]);

  function updateTitle(text) {
    setTitle(text);
    setTitleError(null);
  }

  return (
    <>
      {isSubmitted && hasTooFewMembers && <InlineError message={t('screens.newChat.groupHint')} />}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={t('screens.newChat.groupName')}
            value={title}
            onChangeText={updateTitle}
            maxLength={MAX_GROUP_TITLE_LENGTH}
            errorMessage={titleError && translateFieldError(titleError)}
          />
        </View>
        <Button
          label={t('screens.newChat.create')}
          isPending={isPending}
          onPress={run}
          style={styles.button}
        />
      </View>
      <InlineError error={error} />
      <UnsavedChangesGuard isDirty={!conversationId && (members.length > 0 || title !== '')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACING.sm,
  },
  field: { flexGrow: 100, flexBasis: '62%' },
  // The button grows noticeably only after it has wrapped onto its own line.
  button: { flexGrow: 1, marginTop: SPACING.sm },
});
