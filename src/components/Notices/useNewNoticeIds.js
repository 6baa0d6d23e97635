import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground, selectIsOnline } from '../../store/connection.js';
import { useMarkNoticesReadMutation } from '../../store/notices.js';

/** Marks `notices` read while they are on screen, and returns the ids that were unread in this visit. */
export function useNewNoticeIds(notices) {
  const [markRead] = useMarkNoticesReadMutation();
  const [newIds, setNewIds] = useState([]);
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useSelector(selectIsOnline);

  const unreadIds = notices.filter(({ readAt }) => !readAt).map(({ id }) => id);
  const addedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const [newestUnreadId] = unreadIds;
  useEffect(() => {
    if (newestUnreadId && isFocused && isForeground && isOnline) markRead(newestUnreadId);
  }, [newestUnreadId, isFocused, isForeground, isOnline, markRead]);

  return newIds;
}
