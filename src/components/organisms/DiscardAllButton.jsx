import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@components/atoms/Button';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import { useAction } from '@hooks/useAction';
import { discardRejectedItems } from '@store/thunks';

/** Discards `count` rejected items, after asking: one install's, or all without `installId`. */
const DiscardAllButton = ({ installId, count, style }) => {
  const { t } = useTranslation('syncStatus');
  const runAction = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleDiscard = () => {
    setIsConfirming(false);
    runAction(discardRejectedItems({ installId }));
  };

  return (
    <>
      <Button
        variant="outlined"
        label={t('discardAll.action')}
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('discardAll.title', { count })}
        message={t('discardAll.message')}
        confirmLabel={t('checkout:outbox.discard')}
        onConfirm={handleDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DiscardAllButton;
