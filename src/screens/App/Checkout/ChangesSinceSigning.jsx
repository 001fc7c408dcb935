import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Notice from '@components/molecules/Notice';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { selectChangesSinceSigning } from '@store/selectors';

const ChangesSinceSigning = ({ installId, isEditable }) => {
  const { t } = useTranslation('checkout');
  const changes = useDeepSelector((state) => selectChangesSinceSigning(state, installId));
  if (changes.length === 0) return null;

  const describeChange = ({ type, deviceLabel, stepLabel, before, after, exception }) => {
    if (exception) {
      const text = [t(`incidents:${exception.type}.state`), exception.text]
        .filter(Boolean)
        .join(' · ');
      return t(`incidents:change.${type}`, { subject: deviceLabel || t('incidents:site'), text });
    }
    return t(`changes.type.${type}`, {
      deviceLabel,
      stepLabel,
      before: before ?? t('changes.blank'),
      after: after ?? t('changes.blank'),
    });
  };

  return (
    <Notice
      tone="warning"
      title={t('changes.title')}
      message={isEditable ? t('changes.message') : null}
    >
      {changes.map((change) => (
        <AppText
          key={`${change.deviceId}:${change.exception?.key ?? change.stepId ?? change.type}`}
          variant="captionStrong"
          color="warning"
        >
          {describeChange(change)}
        </AppText>
      ))}
    </Notice>
  );
};

export default memo(ChangesSinceSigning);
