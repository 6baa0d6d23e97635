import { listCorrectionPages } from '@larkway/domain/documentPages';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Controls/Button.jsx';
import { DeleteAction } from '../../components/Documents/DeleteAction.jsx';
import { DocumentPrompt } from '../../components/Documents/DocumentPrompt.jsx';
import { DocumentRow } from '../../components/Documents/DocumentRow.jsx';
import { HistoryCard } from '../../components/Documents/HistoryCard.jsx';
import { NewVersionSheet } from '../../components/Documents/NewVersionSheet.jsx';
import { NewVersionButtons } from '../../components/Documents/NewVersionButtons.jsx';
import { PageCarousel } from '../../components/Documents/PageCarousel.jsx';
import { StatusCard } from '../../components/Documents/StatusCard.jsx';
import { UnsentPhotos } from '../../components/Documents/UnsentPhotos.jsx';
import { useChecklist } from '../../components/Documents/useChecklist.js';
import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Card } from '../../components/Layout/Card.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { Text } from '../../components/Theme/Text.jsx';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { deleteDocument, useGetDocumentVersionsQuery } from '../../store/documents/checklist.js';
import { cancelUpload } from '../../store/documents/uploadActions.js';

export function DocumentScreen({ navigation, route }) {
  const { requirementId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openLink = useOpenLink();
  const { query, items } = useChecklist();
  const versionsQuery = useGetDocumentVersionsQuery(requirementId);
  const [sheetProps, setSheetProps] = useState(null);

  const item = items.find((candidate) => candidate.requirement.id === requirementId);
  const { requirement, document, upload } = item ?? {};
  const versions = versionsQuery.data?.items ?? (document ? [document] : []);
  const isRejected = item?.status === 'rejected';
  const isChangeable = Boolean(item) && !upload && item.status !== 'accepted';
  const openSheet = (carriedPages) => setSheetProps({ item, carriedPages });

  function editUnsentPages() {
    // An automatic retry must not send the pages while they are being changed.
    dispatch(cancelUpload(requirement.type));
    navigation.navigate('document-pages', { requirement });
  }

  const renderDetails = () => (
    <>
      {upload && (
        <DocumentRow item={item}>
          <UnsentPhotos pages={upload.pages} />
          <DocumentPrompt item={item} />
        </DocumentRow>
      )}
      {upload?.status === 'failed' && (
        <Button
          variant="outlined"
          label={t('screens.document.editPages')}
          onPress={editUnsentPages}
        />
      )}
      {document?.fileKey && (
        <PageCarousel
          document={document}
          onOpenPage={(pageNumber) =>
            navigation.navigate('document-viewer', { document, pageNumber })
          }
        />
      )}
      {(isRejected || !upload) && (
        <StatusCard item={item}>
          {!isRejected && (
            <DocumentPrompt
              item={item}
              onCorrect={() => openSheet(listCorrectionPages(document))}
            />
          )}
        </StatusCard>
      )}
      <Card isPadded icon="lightbulb-on-outline" title={t('screens.document.guidance')}>
        <Text>{requirement.guidance}</Text>
      </Card>
      {versions.length > 0 && <HistoryCard versions={versions} />}
    </>
  );

  return (
    <Screen
      title={requirement?.label ?? t('tabs.documents')}
      actions={
        document &&
        isChangeable && (
          <DeleteAction
            label={t('screens.document.delete')}
            title={t('screens.document.deleteTitle')}
            message={t('screens.document.deleteMessage')}
            confirmLabel={t('actions.delete')}
            onConfirm={() => dispatch(deleteDocument(document.id))}
          />
        )
      }
      footer={isChangeable && <NewVersionButtons item={item} onStart={openSheet} />}
    >
      <QueryView query={query}>
        {() => (
          <ScrollContent onRefresh={() => Promise.all([query.refetch(), versionsQuery.refetch()])}>
            {item ? (
              renderDetails()
            ) : (
              <EmptyState
                mood="thinking"
                title={t('screens.document.goneTitle')}
                message={t('screens.document.goneMessage')}
                actionLabel={t('screens.document.goneAction')}
                onAction={() => openLink('documents')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
      {sheetProps && <NewVersionSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
