import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectNotice, setNotice } from '../../../store/live/controlsSlice.js';
import { selectOwnBreakoutRoomId } from '../../../store/live/selectors.js';
import { Banner } from '../../Feedback/Banner.jsx';
import { useRoomLabels } from '../useRoomLabels.js';

const MOVED_NOTICE_DURATION_MS = 6000;

const APPEARANCES = {
  muted: { tone: 'info', icon: 'microphone-off' },
  moved: { tone: 'info', icon: 'door-open' },
  announcement: { tone: 'warning', icon: 'bullhorn-outline' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** Shows the latest thing that happened to the user: a mute, a move, an announcement or a failure. */
export function NoticeBanner({ isChatOpen }) {
  const { t, translateError } = useTranslation();
  const dispatch = useDispatch();
  const notice = useSelector(selectNotice);
  const breakoutRoomId = useSelector(selectOwnBreakoutRoomId);
  const roomName = useRoomLabels().getRoomName(breakoutRoomId);

  function getMessage({ kind, error, ...values }) {
    if (kind === 'error') return translateError(error);
    const key = kind === 'moved' && !breakoutRoomId ? 'returned' : kind;
    return t(`screens.liveRoom.notices.${key}`, { ...values, roomName });
  }
  const message = notice && getMessage(notice);
  const isShownInChat = isChatOpen && notice?.kind === 'announcement';

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  useEffect(() => {
    if (notice?.kind !== 'moved') return undefined;
    const timer = setTimeout(() => dispatch(setNotice(null)), MOVED_NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  useEffect(() => {
    if (isShownInChat) dispatch(setNotice(null));
  }, [dispatch, isShownInChat]);

  if (!notice || isShownInChat) return null;
  return (
    <Banner
      {...APPEARANCES[notice.kind]}
      message={message}
      actionLabel={t('actions.gotIt')}
      onAction={() => dispatch(setNotice(null))}
    />
  );
}
