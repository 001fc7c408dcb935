import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@components/atoms/Button';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import { useAction } from '@hooks/useAction';
import { withdrawIncident } from '@store/thunks';

const RemoveFindingButton = ({ installId, incidentId, onRemoved }) => {
  const { t } = useTranslation('incidents');
  const runAction = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleRemove = async () => {
    setIsConfirming(false);
    if (await runAction(withdrawIncident({ installId, incidentId }))) onRemoved();
  };

  return (
    <>
      <Button variant="danger" label={t('finding.remove')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('finding.removeTitle')}
        message={t('finding.removeMessage')}
        confirmLabel={t('finding.removeConfirm')}
        onConfirm={handleRemove}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default RemoveFindingButton;
