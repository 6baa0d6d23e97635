import { useTranslation } from '../../../hooks/useTranslation.js';
import { Banner } from '../../Feedback/Banner.jsx';

const BANNER_PROPS = {
  cancelled: { tone: 'danger', icon: 'calendar-remove-outline' },
  ended: { tone: 'muted', icon: 'check-circle-outline' },
};

/** Says why an event has no Join. Renders nothing for any other `joinState`. */
export function ClosedRoomBanner({ joinState }) {
  const { t } = useTranslation();
  if (!(joinState in BANNER_PROPS)) return null;
  return (
    <Banner {...BANNER_PROPS[joinState]} message={t(`screens.event.joinStates.${joinState}`)} />
  );
}
