import { needsUpload } from '@larkway/domain/documents';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetApplicantDocumentsQuery } from '../../store/documents/reviews.js';
import { STATUS_APPEARANCES } from '../Documents/appearance.js';
import { useDocumentTexts } from '../Documents/useDocumentTexts.js';
import { CardQueryView } from '../Feedback/CardQueryView.jsx';
import { StatusChip } from '../Feedback/StatusChip.jsx';
import { Card } from '../Layout/Card.jsx';
import { ListRow } from '../Layout/ListRow.jsx';
import { MarkReceivedDialog } from './MarkReceivedDialog.jsx';

const MISSING_APPEARANCE = { tone: 'muted', icon: 'minus-circle-outline' };

/** One applicant's checklist for an advisor. A row opens its document, where a decision can be reopened. */
export function ApplicantDocumentsCard({ userId }) {
  const { t } = useTranslation();
  const { describeItem } = useDocumentTexts();
  const navigation = useNavigation();
  const query = useGetApplicantDocumentsQuery(userId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const neededItems = query.data?.items.filter(needsUpload) ?? [];

  function renderItem(item) {
    const { requirement, status, document } = item;
    return (
      <ListRow
        key={requirement.id}
        hasDivider
        title={requirement.label}
        subtitle={describeItem(item)}
        trailing={
          <StatusChip
            {...(document ? STATUS_APPEARANCES[status] : MISSING_APPEARANCE)}
            label={t(`documentStatuses.${status}`)}
          />
        }
        onPress={
          document &&
          (() => navigation.push('review-document', { documentId: document.id, isSingle: true }))
        }
      />
    );
  }

  return (
    <Card
      icon="file-document-outline"
      title={t('tabs.documents')}
      subtitle={query.data?.items.length === 0 && t('screens.review.noProgram')}
    >
      <CardQueryView query={query}>{({ items }) => items.map(renderItem)}</CardQueryView>
      {neededItems.length > 0 && (
        <ListRow
          hasDivider
          icon="email-check-outline"
          title={t('screens.review.markReceived')}
          titleVariant="bodyStrong"
          titleColor="primary"
          hasChevron={false}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <MarkReceivedDialog
          userId={userId}
          items={neededItems}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}
