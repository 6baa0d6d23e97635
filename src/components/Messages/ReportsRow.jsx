import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetReportsQuery } from '../../store/messaging/endpoints.js';
import { Card } from '../Layout/Card.jsx';

/** An advisor's way to the reported messages. */
export function ReportsRow({ style }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { data } = useGetReportsQuery();
  const count = data?.items.length;
  const countKey = data?.next ? 'waitingMore' : 'waiting';
  return (
    <Card
      icon={count > 0 ? 'flag' : 'flag-outline'}
      iconColor={count > 0 ? 'danger' : 'muted'}
      title={t('screens.reports.title')}
      subtitle={data && t(`screens.reports.${countKey}`, { count })}
      onPress={() => openLink('reports')}
      style={style}
    />
  );
}
