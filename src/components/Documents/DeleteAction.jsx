import { useState } from 'react';
import { IconButton } from '../Controls/IconButton.jsx';
import { ConfirmDialog } from '../Dialogs/ConfirmDialog.jsx';

/** A header's trash button. Remaining props go to its ConfirmDialog. */
export function DeleteAction({ label, ...dialogProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="trash-can-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <ConfirmDialog isDestructive {...dialogProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
