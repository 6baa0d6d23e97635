import { useTranslation } from '../../hooks/useTranslation.js';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';
import { RadioGroup } from '../Forms/RadioGroup.jsx';

export function MovePageSheet({ pageIndex, pageCount, onMove, onClose }) {
  const { t } = useTranslation();
  const title = t('screens.documentPages.moveTitle', { pageNumber: pageIndex + 1 });
  const options = Array.from({ length: pageCount }, (_item, index) => ({
    value: index,
    label: t('screens.documentPages.position', { pageNumber: index + 1 }),
  }));

  return (
    <BottomSheet title={title} onClose={onClose}>
      <RadioGroup
        label={title}
        options={options}
        value={pageIndex}
        onChange={(toIndex) => {
          onMove(toIndex);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
