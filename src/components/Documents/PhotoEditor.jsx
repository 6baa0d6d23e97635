import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getUnsentPageSource } from '../../store/documents/localFiles.js';
import { movePage, removePage, rotatePage } from '../../store/documents/uploads.js';
import { ConfirmDialog } from '../Dialogs/ConfirmDialog.jsx';
import { MovePageSheet } from './MovePageSheet.jsx';
import { PageStrip } from './PageStrip.jsx';
import { PageToolbar } from './PageToolbar.jsx';
import { ZoomablePage } from './ZoomablePage.jsx';

/** Previews and arranges the photos of an unsent document. `onRetake` takes the page. */
export function PhotoEditor({ upload, selectedPageId, onSelect, onAdd, onRetake }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const { type, pages } = upload;
  const page = pages.find(({ id }) => id === selectedPageId) ?? pages[0];
  const pageIndex = pages.indexOf(page);
  const pageNumber = pageIndex + 1;
  const target = { type, pageId: page.id };

  return (
    <>
      <ZoomablePage
        source={getUnsentPageSource(page)}
        pageNumber={pageNumber}
        pageCount={pages.length}
        rotation={page.rotation}
        onPageChange={(selectedNumber) => onSelect(pages[selectedNumber - 1].id)}
      />
      <PageToolbar
        onRotate={() => dispatch(rotatePage(target))}
        onRetake={() => onRetake(page)}
        onMove={pages.length > 1 && (() => setOpenDialog('move'))}
        onRemove={() => setOpenDialog('remove')}
      />
      <PageStrip pages={pages} selectedIndex={pageIndex} onSelect={onSelect} onAdd={onAdd} />
      {openDialog === 'move' && (
        <MovePageSheet
          pageIndex={pageIndex}
          pageCount={pages.length}
          onMove={(toIndex) => {
            dispatch(movePage({ ...target, toIndex }));
            onSelect(page.id);
          }}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'remove' && (
        <ConfirmDialog
          isDestructive
          title={t('screens.documentPages.removeTitle', { pageNumber })}
          confirmLabel={t('screens.documentPages.removeConfirm')}
          onConfirm={() => dispatch(removePage(target))}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
