import { useTranslation } from 'react-i18next';

import ConfirmButton from '@components/molecules/ConfirmButton';
import { useAction } from '@hooks/useAction';
import { discardRejectedItems } from '@store/thunks';

/** Discards `count` rejected items, after asking: one install's, or all without `installId`. */
const DiscardAllButton = ({ installId, count }) => {
  const { t } = useTranslation('syncStatus');
  const runAction = useAction();

  return (
    <ConfirmButton
      variant="outlined"
      label={t('discardAll.action')}
      title={t('discardAll.title', { count })}
      message={t('discardAll.message')}
      confirmLabel={t('checkout:outbox.discard')}
      onConfirm={() => runAction(discardRejectedItems({ installId }))}
    />
  );
};

export default DiscardAllButton;
