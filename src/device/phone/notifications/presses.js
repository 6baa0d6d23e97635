import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

/**
 * Returns `subscribe(onPress)`. Listening starts at once, because notifee needs its background
 * handler before the first render. A press without a subscriber is kept for the next one.
 */
export function createPressSubscriber() {
  let subscriber = null;
  let pendingLink = null;
  // iOS reports the press that launched the app as an ordinary event.
  let needsInitialNotification = Platform.OS === 'android';

  function deliverLink(link) {
    if (!link) return;
    pendingLink = subscriber ? null : link;
    subscriber?.(link);
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) deliverLink(detail.notification?.data?.link);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribe(onPress) {
    subscriber = onPress;
    deliverLink(pendingLink);
    if (needsInitialNotification) {
      needsInitialNotification = false;
      notifee
        .getInitialNotification()
        .then((initial) => deliverLink(initial?.notification.data?.link));
    }
    return () => {
      if (subscriber === onPress) subscriber = null;
    };
  };
}
