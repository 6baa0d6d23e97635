import { needsUpload } from '@larkway/domain/documents';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../Layout/Card.jsx';
import { ListRow } from '../Layout/ListRow.jsx';

export function BlockingDocumentsCard({ items }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Card
      icon="file-alert-outline"
      iconColor="warning"
      title={t('screens.enrollment.blockedTitle')}
      subtitle={t('screens.enrollment.blockedMessage', { count: items.length })}
    >
      {items.map((item) => (
        <ListRow
          key={item.requirement.id}
          hasDivider
          title={item.requirement.label}
          subtitle={t(
            needsUpload(item) ? 'screens.enrollment.needsUpload' : 'screens.enrollment.awaitsReview'
          )}
          onPress={() => openLink(`documents/${item.requirement.id}`)}
        />
      ))}
    </Card>
  );
}
