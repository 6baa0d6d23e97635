import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Controls/Button.jsx';
import { DeleteAction } from '../../components/Documents/DeleteAction.jsx';
import { DocumentPrompt } from '../../components/Documents/DocumentPrompt.jsx';
import { DocumentRow } from '../../components/Documents/DocumentRow.jsx';
import { HistoryCard } from '../../components/Documents/HistoryCard.jsx';
import { NewDocumentSheet } from '../../components/Documents/NewDocumentSheet.jsx';
import { PageCarousel } from '../../components/Documents/PageCarousel.jsx';
import { RejectionCard } from '../../components/Documents/RejectionCard.jsx';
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

const REPLACE_ACTION = {
  labelKey: 'screens.document.replace',
  icon: 'swap-horizontal',
  variant: 'outlined',
};
const MAIN_ACTIONS = {
  missing: { labelKey: 'screens.document.add', icon: 'camera-plus' },
  rejected: {
    labelKey: 'screens.documents.uploadAgain',
    icon: 'camera-retake',
    isCorrection: true,
  },
  uploaded: REPLACE_ACTION,
  under_review: REPLACE_ACTION,
};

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
  const mainAction = MAIN_ACTIONS[item?.displayStatus];
  const openSheet = ({ isCorrection }) =>
    setSheetProps({ requirement, correctedDocument: isCorrection ? document : null });

  const renderDetails = () => (
    <>
      {document?.fileKey && (
        <PageCarousel
          document={document}
          onOpenPage={(pageNumber) =>
            navigation.navigate('document-viewer', { document, pageNumber })
          }
        />
      )}
      {(upload || item.status !== 'rejected') && (
        <DocumentRow item={item}>
          <DocumentPrompt item={item} onCorrect={() => openSheet({ isCorrection: true })} />
        </DocumentRow>
      )}
      {upload?.status === 'failed' && (
        <Button
          variant="outlined"
          label={t('screens.document.editPages')}
          onPress={() => navigation.navigate('document-pages', { requirement })}
        />
      )}
      {item.status === 'rejected' && <RejectionCard document={document} />}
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
        mainAction && (
          <DeleteAction
            label={t('screens.document.delete')}
            title={t('screens.document.deleteTitle')}
            message={t('screens.document.deleteMessage')}
            confirmLabel={t('actions.delete')}
            onConfirm={() => dispatch(deleteDocument(document.id))}
          />
        )
      }
      footer={
        mainAction && (
          <Button
            variant={mainAction.variant}
            icon={mainAction.icon}
            label={t(mainAction.labelKey)}
            onPress={() => openSheet(mainAction)}
          />
        )
      }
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
      {sheetProps && <NewDocumentSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
