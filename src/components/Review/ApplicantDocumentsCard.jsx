import { needsUpload } from '@larkway/domain/documents';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import {
  useGetApplicantDocumentsQuery,
  useMarkReceivedMutation,
} from '../../store/documents/reviews.js';
import { Button } from '../Controls/Button.jsx';
import { ConfirmDialog } from '../Dialogs/ConfirmDialog.jsx';
import { STATUS_APPEARANCES } from '../Documents/appearance.js';
import { joinDetails, useDocumentTexts } from '../Documents/useDocumentTexts.js';
import { QueryView } from '../Feedback/QueryView.jsx';
import { Card } from '../Layout/Card.jsx';
import { ListRow } from '../Layout/ListRow.jsx';

const MISSING_APPEARANCE = { tone: 'muted', icon: 'minus-circle-outline' };

/** One applicant's checklist for an advisor. A row opens its document, where a decision can be reopened. */
export function ApplicantDocumentsCard({ userId }) {
  const { t } = useTranslation();
  const { describeItem } = useDocumentTexts();
  const navigation = useNavigation();
  const query = useGetApplicantDocumentsQuery(userId);
  const [markReceived] = useMarkReceivedMutation();
  const [receivedRequirement, setReceivedRequirement] = useState(null);

  function renderItem(item) {
    const { requirement, status, document } = item;
    const { tone, icon } = document ? STATUS_APPEARANCES[status] : MISSING_APPEARANCE;
    return (
      <ListRow
        key={requirement.id}
        hasDivider
        icon={icon}
        iconColor={tone}
        title={requirement.label}
        subtitle={joinDetails([t(`documentStatuses.${status}`), describeItem(item)])}
        action={
          needsUpload(item) && (
            <Button
              variant="text"
              label={t('screens.review.markReceivedConfirm')}
              aria-label={t('screens.review.markReceived', { label: requirement.label })}
              onPress={() => setReceivedRequirement(requirement)}
            />
          )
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
      <QueryView query={query}>{({ items }) => items.map(renderItem)}</QueryView>
      {receivedRequirement && (
        <ConfirmDialog
          title={t('screens.review.markReceived', { label: receivedRequirement.label })}
          message={t('screens.review.markReceivedMessage')}
          confirmLabel={t('screens.review.markReceivedConfirm')}
          onConfirm={() => markReceived({ userId, requirementId: receivedRequirement.id }).unwrap()}
          onClose={() => setReceivedRequirement(null)}
        />
      )}
    </Card>
  );
}
