import { useState } from 'react';

import Button from '@components/atoms/Button';

import ConfirmDialog from './ConfirmDialog';

/** A button that asks before its destructive action. Other props go to the Button. */
const ConfirmButton = ({ title, message, confirmLabel, onConfirm, ...buttonProps }) => {
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    setIsConfirming(false);
    onConfirm();
  };

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={title}
        message={message}
        confirmLabel={confirmLabel ?? buttonProps.label}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default ConfirmButton;
