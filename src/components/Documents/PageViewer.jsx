import { getNextRotation } from '@larkway/domain/documentPages';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getPageSource } from '../../store/documents/localFiles.js';
import { IconButton } from '../Controls/IconButton.jsx';
import { ZoomablePage } from './ZoomablePage.jsx';

/** Shows a stored document one page at a time, with zoom and rotation. */
export function PageViewer({ document: { id, pageCount }, initialPageNumber = 1, tools }) {
  const { t } = useTranslation();
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [rotation, setRotation] = useState(0);

  return (
    <ZoomablePage
      source={getPageSource(id, pageNumber)}
      pageNumber={pageNumber}
      pageCount={pageCount}
      rotation={rotation}
      onPageChange={setPageNumber}
      tools={
        <>
          {tools}
          <IconButton
            icon="rotate-right"
            color="onGradient"
            label={t('screens.documentPages.rotate')}
            onPress={() => setRotation(getNextRotation)}
          />
        </>
      }
    />
  );
}
