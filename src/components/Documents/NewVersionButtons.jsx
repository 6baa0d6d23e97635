import { canAddPhotos, listCarriedPages, listCorrectionPages } from '@larkway/domain/documentPages';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { ButtonRow } from '../Layout/ButtonRow.jsx';

/** The ways to start a version of an item that is not accepted. Each calls `onStart(carriedPages)`. */
export function NewVersionButtons({ item: { status, document }, onStart }) {
  const { t } = useTranslation();

  if (status === 'missing') {
    return (
      <Button icon="camera-plus" label={t('screens.document.add')} onPress={() => onStart([])} />
    );
  }
  if (status === 'rejected') {
    return (
      <Button
        icon="camera-retake"
        label={t('screens.documents.uploadAgain')}
        onPress={() => onStart(listCorrectionPages(document))}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="outlined"
        label={t('screens.document.replace')}
        onPress={() => onStart([])}
      />
      {canAddPhotos(document) && (
        <Button
          variant="tonal"
          icon="camera-plus-outline"
          label={t('screens.documentPages.add')}
          onPress={() => onStart(listCarriedPages(document))}
        />
      )}
    </ButtonRow>
  );
}
