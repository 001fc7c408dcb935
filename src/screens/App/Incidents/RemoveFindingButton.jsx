import { useTranslation } from 'react-i18next';

import ConfirmButton from '@components/molecules/ConfirmButton';
import { useAction } from '@hooks/useAction';
import { withdrawIncident } from '@store/thunks';

const RemoveFindingButton = ({ installId, incidentId, onRemoved }) => {
  const { t } = useTranslation('incidents');
  const runAction = useAction();

  const handleRemove = async () => {
    if (await runAction(withdrawIncident({ installId, incidentId }))) onRemoved();
  };

  return (
    <ConfirmButton
      variant="danger"
      label={t('finding.remove')}
      title={t('finding.removeTitle')}
      message={t('finding.removeMessage')}
      confirmLabel={t('finding.removeConfirm')}
      onConfirm={handleRemove}
    />
  );
};

export default RemoveFindingButton;
