import { listCorrectionPages } from '@larkway/domain/documentPages';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DocumentPrompt } from '../../components/Documents/DocumentPrompt.jsx';
import { DocumentRow } from '../../components/Documents/DocumentRow.jsx';
import { NewVersionSheet } from '../../components/Documents/NewVersionSheet.jsx';
import { ProgressCard } from '../../components/Documents/ProgressCard.jsx';
import { useAdviceToast } from '../../components/Documents/useAdviceToast.js';
import { useChecklist } from '../../components/Documents/useChecklist.js';
import { Banner } from '../../components/Feedback/Banner.jsx';
import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { SectionTitle } from '../../components/Layout/SectionTitle.jsx';
import { SPACING } from '../../constants/theme.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useHasAdmissionEnded } from '../../store/dashboard.js';

const SECTIONS = ['needsYou', 'onItsWay', 'done', 'optional'];

export function DocumentsScreen({ navigation }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { query, items } = useChecklist();
  const hasAdmissionEnded = useHasAdmissionEnded();
  const [sheetProps, setSheetProps] = useState(null);
  useAdviceToast(items);

  function renderItem(item) {
    const { requirement, document, displayStatus } = item;
    const openSheet = () => setSheetProps({ item, carriedPages: listCorrectionPages(document) });
    const openDocument = () => navigation.navigate('document', { requirementId: requirement.id });
    return (
      <DocumentRow
        key={requirement.id}
        item={item}
        onPress={displayStatus === 'missing' ? openSheet : openDocument}
      >
        <DocumentPrompt item={item} onCorrect={openSheet} />
      </DocumentRow>
    );
  }

  function renderSummary() {
    if (!hasAdmissionEnded) return <ProgressCard items={items} />;
    return (
      <Banner
        tone="primary"
        icon="information-outline"
        message={t('screens.documents.admissionEnded')}
        actionLabel={t('screens.documents.emptyAction')}
        onAction={() => openLink('application')}
      />
    );
  }

  function renderSection(section) {
    const sectionItems = items.filter((item) => item.section === section);
    if (sectionItems.length === 0) return [];
    return [
      <SectionTitle key={section}>{t(`screens.documents.sections.${section}`)}</SectionTitle>,
      ...sectionItems.map(renderItem),
    ];
  }

  return (
    <Screen title={t('tabs.documents')} tipName={items.length > 0 ? 'documents' : undefined}>
      <QueryView query={query}>
        {() => (
          <ScrollContent onRefresh={query.refetch} contentStyle={styles.content}>
            {items.length > 0 ? (
              renderSummary()
            ) : (
              <EmptyState
                title={t('screens.documents.emptyTitle')}
                message={t('screens.documents.emptyMessage')}
                actionLabel={t('screens.documents.emptyAction')}
                onAction={() => openLink('application')}
              />
            )}
            {hasAdmissionEnded ? items.map(renderItem) : SECTIONS.flatMap(renderSection)}
          </ScrollContent>
        )}
      </QueryView>
      {sheetProps && <NewVersionSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
