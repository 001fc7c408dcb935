import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Notice from '@components/molecules/Notice';
import { selectChangesSinceSigning } from '@store/selectors';

const ChangesSinceSigning = ({ installId, isEditable }) => {
  const { t } = useTranslation('checkout');
  const changes = useSelector((state) => selectChangesSinceSigning(state, installId));
  if (changes.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title={t('changes.title')}
      message={isEditable ? t('changes.message') : null}
    >
      {changes.map(({ type, deviceId, deviceLabel, stepId, stepLabel, before, after }) => (
        <AppText key={`${deviceId}:${stepId ?? type}`} variant="captionStrong" color="warning">
          {t(`changes.type.${type}`, {
            deviceLabel,
            stepLabel,
            before: before ?? t('changes.blank'),
            after: after ?? t('changes.blank'),
          })}
        </AppText>
      ))}
    </Notice>
  );
};

export default memo(ChangesSinceSigning);
