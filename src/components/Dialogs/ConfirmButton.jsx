import { useState } from 'react';
import { Button } from '../Controls/Button.jsx';
import { ConfirmDialog } from './ConfirmDialog.jsx';

/** A Button that opens a ConfirmDialog with the props in `dialog`. */
export function ConfirmButton({ dialog, onConfirm, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmDialog {...dialog} onConfirm={onConfirm} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
