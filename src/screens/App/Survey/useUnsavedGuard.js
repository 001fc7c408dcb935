import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@hooks/useDiscardGuard';

/**
 * Requires confirmation before leaving a page whose save failed, or that has an unsent reply.
 * @param {ReturnType<import('@hooks/useAutosave').useAutosave>[]} [forms] the page's forms
 * @returns {{ leaveStep: (navigate: () => void) => Promise<void>,
 *   registerUnsentReply: () => () => void, dialogProps: object }} `registerUnsentReply` returns the
 *   function that unregisters the reply; `dialogProps` is for a ConfirmDialog
 */
export function useUnsavedGuard(forms = []) {
  const { t } = useTranslation('survey');
  const [unsentReplyCount, setUnsentReplyCount] = useState(0);
  const hasUnsentReply = unsentReplyCount > 0;

  const registerUnsentReply = useCallback(() => {
    setUnsentReplyCount((count) => count + 1);
    return () => setUnsentReplyCount((count) => count - 1);
  }, []);

  const hasFailedSave = forms.some(({ saveError }) => saveError !== null);
  const guard = useDiscardGuard(hasFailedSave || hasUnsentReply);

  const leaveStep = async (navigate) => {
    const results = await Promise.all(forms.map((form) => form.waitForSave()));
    if (results.every(Boolean) && !hasUnsentReply) navigate();
    else guard.askBeforeExit(navigate);
  };

  const dialogProps = {
    ...guard.dialogProps,
    title: t('unsaved.title'),
    message: hasFailedSave ? t('unsaved.message') : t('unsaved.replyMessage'),
    confirmLabel: t('unsaved.leave'),
    cancelLabel: t('unsaved.stay'),
  };
  return { leaveStep, registerUnsentReply, dialogProps };
}
