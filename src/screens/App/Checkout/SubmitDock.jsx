import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ActionDock from '@components/organisms/ActionDock';
import { useAction } from '@hooks/useAction';
import { selectSubmitBlockers } from '@store/selectors';
import { submitInstall } from '@store/thunks';

const SIGN_OFF_BLOCKER_CODES = ['signature_missing', 'manager_name_invalid'];

const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** The Submit button and its blockers. After submission it shows the count of unsent items. */
const SubmitDock = ({ install, onOpenSignOff, onSubmitted }) => {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const runAction = useAction();
  const blockers = useSelector((state) => selectSubmitBlockers(state, install.id));
  const [isSubmitting, setIsSubmitting] = useState(false);
  const hasUnsentItems = install.unsentCount > 0;

  const handleSubmit = async () => {
    setIsSubmitting(true);
    if (await runAction(submitInstall({ installId: install.id }))) onSubmitted();
    setIsSubmitting(false);
  };

  if (!install.isOpen) {
    return (
      <ActionDock
        caption={
          hasUnsentItems ? t('uploads.unsent', { count: install.unsentCount }) : t('safeToLeave')
        }
        primary={{
          variant: 'tonal',
          label: t('install:gone.action'),
          onPress: () => navigation.popToTop(),
        }}
      />
    );
  }

  const missing = blockers.map(({ code, count }) => t(`blocker.${code}`, { count })).join(' · ');
  const needsOnlySignOff =
    blockers.length > 0 && blockers.every(({ code }) => SIGN_OFF_BLOCKER_CODES.includes(code));
  const readyCaption = hasUnsentItems ? t('submitHint') : t('common:allSent');
  return (
    <ActionDock
      caption={capitalizeText(missing) || readyCaption}
      secondary={needsOnlySignOff && { label: t('signOff.open'), onPress: onOpenSignOff }}
      primary={{
        label: t('submit'),
        isDisabled: blockers.length > 0,
        isBusy: isSubmitting,
        onPress: handleSubmit,
      }}
    />
  );
};

export default SubmitDock;
