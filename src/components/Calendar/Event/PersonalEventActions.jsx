import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Card } from '../../Layout/Card.jsx';
import { ListRow } from '../../Layout/ListRow.jsx';
import { CopyEventSheet } from './CopyEventSheet.jsx';
import { useDeleteEvent } from './useDeleteEvent.js';

export function PersonalEventActions({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteEvent = useDeleteEvent();
  const [isCopying, setIsCopying] = useState(false);

  function handleDelete() {
    navigation.goBack();
    deleteEvent(event);
  }

  return (
    <Card>
      <ListRow
        icon="pencil-outline"
        title={t('actions.edit')}
        onPress={() => navigation.navigate('event-form', { event })}
      />
      <ListRow
        hasDivider
        icon="calendar-multiple"
        title={t('screens.event.copy')}
        onPress={() => setIsCopying(true)}
      />
      <ListRow
        hasDivider
        icon="trash-can-outline"
        iconColor="danger"
        titleColor="danger"
        hasChevron={false}
        title={t('actions.delete')}
        onPress={handleDelete}
      />
      {isCopying && <CopyEventSheet event={event} onClose={() => setIsCopying(false)} />}
    </Card>
  );
}
