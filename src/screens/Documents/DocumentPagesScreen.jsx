import { sumSizeBytes } from '@larkway/domain/documentFiles';
import { exceedsSizeLimit, isPdfPage, listLocalPages } from '@larkway/domain/documentPages';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Controls/Button.jsx';
import { AddPagesSheet } from '../../components/Documents/AddPagesSheet.jsx';
import { DeleteAction } from '../../components/Documents/DeleteAction.jsx';
import { PdfViewer } from '../../components/Documents/PdfViewer.jsx';
import { PhotoEditor } from '../../components/Documents/PhotoEditor.jsx';
import { Banner } from '../../components/Feedback/Banner.jsx';
import { EmptyState } from '../../components/Feedback/EmptyState.jsx';
import { InlineError } from '../../components/Feedback/InlineError.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getUnsentPageSource } from '../../store/documents/localFiles.js';
import { queueUpload } from '../../store/documents/uploadActions.js';
import { removeUpload, selectUpload } from '../../store/documents/uploads.js';

export function DocumentPagesScreen({ navigation, route }) {
  const { requirement, pageId } = route.params;
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatBytes } = useFormatter();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const upload = useSelector((state) => selectUpload(state, requirement.type));
  const [sheetProps, setSheetProps] = useState(null);

  useEffect(() => {
    if (!upload && isFocused) navigation.goBack();
  }, [upload, isFocused, navigation]);
  if (!upload) return <Screen title={requirement.label} />;

  const { pages } = upload;
  const isPdf = isPdfPage(pages[0]);
  const retakePage = pages.find((page) => page.needsRetake);
  const isTooLarge = !retakePage && exceedsSizeLimit(pages);
  const errorCode = isTooLarge ? 'pages_too_large' : upload.errorCode;

  const selectPage = (selectedId) => navigation.setParams({ pageId: selectedId });
  const getRetakeLabel = (page) =>
    t('screens.documentPages.retakePage', { pageNumber: pages.indexOf(page) + 1 });
  const openRetakeSheet = (page) =>
    setSheetProps({ title: getRetakeLabel(page), replacedPageId: page.id });

  function sendPages() {
    dispatch(queueUpload(requirement.type));
    navigation.goBack();
  }

  const mainButton = retakePage ? (
    <Button
      icon="camera-retake"
      label={getRetakeLabel(retakePage)}
      onPress={() => openRetakeSheet(retakePage)}
    />
  ) : (
    <Button
      testID="send-document"
      icon="send"
      label={t(isPdf ? 'screens.documentPages.sendPdf' : 'screens.documentPages.send', {
        count: pages.length,
        size: formatBytes(sumSizeBytes(listLocalPages(pages))),
      })}
      disabled={isTooLarge}
      onPress={sendPages}
    />
  );

  return (
    <Screen
      title={requirement.label}
      subtitle={isPdf && pages[0].name}
      actions={
        <DeleteAction
          label={t('screens.documentPages.discard')}
          title={t('screens.documentPages.discardTitle')}
          message={t('screens.documentPages.discardMessage')}
          confirmLabel={t('screens.documentPages.discardConfirm')}
          onConfirm={() => dispatch(removeUpload(requirement.type))}
        />
      }
      footer={
        <>
          <InlineError error={errorCode && { code: errorCode }} />
          {mainButton}
        </>
      }
    >
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {/* The sheet has just shown the guidance, and large text would push the tools off screen. */}
        {!hasLargeText && (
          <Banner
            tone="primary"
            icon="lightbulb-on-outline"
            message={requirement.guidance}
            style={styles.guidance}
          />
        )}
        {isPdf ? (
          <>
            <PdfViewer
              key={pages[0].id}
              source={getUnsentPageSource(pages[0])}
              label={requirement.label}
              fallback={
                <EmptyState
                  mood="thinking"
                  title={t('screens.documentPages.noPreviewTitle')}
                  message={t('screens.documentPages.noPreviewMessage')}
                />
              }
            />
            <Button
              variant="text"
              icon="swap-horizontal"
              label={t('screens.documentPages.chooseAnother')}
              onPress={() => setSheetProps({ replacedPageId: pages[0].id })}
            />
          </>
        ) : (
          <PhotoEditor
            upload={upload}
            selectedPageId={pageId}
            onSelect={selectPage}
            onAdd={() => setSheetProps({ title: t('screens.documentPages.add') })}
            onRetake={openRetakeSheet}
          />
        )}
      </ScrollView>
      {sheetProps && (
        <AddPagesSheet
          {...sheetProps}
          requirement={requirement}
          onAdded={selectPage}
          onClose={() => setSheetProps(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, guidance: { borderRadius: 0 } });
