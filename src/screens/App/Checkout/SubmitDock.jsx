import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '@components/molecules/ConfirmDialog';
import ActionDock from '@components/organisms/ActionDock';
import { isAwaitingReview, isInstallApproved } from '@domain/install-status';
import { isSelfResolving } from '@domain/submit';
import { useAction } from '@hooks/useAction';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useSubmitBlockerText } from '@hooks/useSubmitBlockerText';
import { needsAttention, useSyncConditionText } from '@hooks/useSyncConditionText';
import { isReturnUnchanged } from '@screens/App/Install/flaggedSteps';
import { selectSubmitBlockers, selectSyncStatus } from '@store/selectors';
import { submitInstall } from '@store/thunks';

const SIGN_OFF_BLOCKER_CODES = ['signature_missing', 'manager_name_invalid'];

const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** A return needs the technician on site, so only an approval makes it safe to leave. */
function getAllSentText({ status, isReassigned }, t) {
  if (isInstallApproved(status)) return t('review.safeToLeave');
  return isAwaitingReview(status) && !isReassigned ? t('review.uploaded') : t('common:allSent');
}

/** The Submit button and its blockers. After submission it says whether everything was sent. */
const SubmitDock = ({ install, flaggedSteps, onOpenSignOff, onSubmitted }) => {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const runAction = useAction();
  const blockers = useDeepSelector((state) => selectSubmitBlockers(state, install.id));
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const blockerText = useSubmitBlockerText(install.id);
  // While the install is open, routine sending has a fixed caption, so its count is not selected.
  const { condition, isSendingRoutinely } = useDeepSelector((state) => {
    const { conditions, unsentCount } = selectSyncStatus(state, install.id);
    // The upload panel still lists what is left, none of which keeps the technician on site.
    if (isInstallApproved(install.status) && !install.isMissing && unsentCount === 0) return {};
    const [first] = conditions;
    return install.isOpen && first && !needsAttention(first)
      ? { isSendingRoutinely: true }
      : { condition: first };
  });
  const syncTitle = useSyncConditionText()(condition).title;

  const isAfterCommissioning = blockers.length > 0 && blockers.every(isSelfResolving);

  const handleSubmit = async () => {
    setIsConfirming(false);
    setIsSubmitting(true);
    if (await runAction(submitInstall({ installId: install.id, isAfterCommissioning })))
      onSubmitted();
    setIsSubmitting(false);
  };

  if (!install.isOpen) {
    const syncText = condition ? syncTitle : getAllSentText(install, t);
    return (
      <ActionDock
        // The cancellation's card is at the top of the list, which can be scrolled out of view.
        caption={install.cancellation ? `${t('sites:cancelled.readOnly')} ${syncText}` : syncText}
        primary={{
          variant: 'tonal',
          label: t('install:gone.action'),
          onPress: () => navigation.popToTop(),
        }}
      />
    );
  }

  const actionableBlockers = blockers.filter((blocker) => !isSelfResolving(blocker));
  const needsOnlySignOff =
    actionableBlockers.length > 0 &&
    actionableBlockers.every(({ code }) => SIGN_OFF_BLOCKER_CODES.includes(code));
  const readyCaption = isSendingRoutinely ? t('submitHint') : syncTitle;
  const submitProps = {
    isBusy: isSubmitting,
    onPress: isReturnUnchanged(install, flaggedSteps) ? () => setIsConfirming(true) : handleSubmit,
  };

  return (
    <>
      <ActionDock
        caption={capitalizeText(blockerText) || readyCaption}
        secondary={needsOnlySignOff && { label: t('signOff.open'), onPress: onOpenSignOff }}
        alternative={isAfterCommissioning && { label: t('autoSubmit.action'), ...submitProps }}
        primary={
          blockers.length > 0
            ? { label: t('submit'), isDisabled: true }
            : { label: t('submit'), ...submitProps }
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('syncStatus:unchanged.title')}
        message={t('syncStatus:unchanged.message', { count: flaggedSteps.length })}
        confirmLabel={t('syncStatus:unchanged.confirm')}
        onConfirm={handleSubmit}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default SubmitDock;
