import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@hooks/useDiscardGuard';

/**
 * Requires confirmation before leaving a page whose save failed, or that has an unsent reply.
 * @param {ReturnType<import('@hooks/useAutosave').useAutosave>[]} [forms] the page's forms
 * @returns {{ leaveStep: (navigate: () => void) => Promise<void>,
 *   registerUnsentReply: (discardReply: () => void) => () => void, dialogProps: object }}
 *   `registerUnsentReply` returns the function that unregisters the reply; `dialogProps` is for a
 *   ConfirmDialog
 */
export function useUnsavedGuard(forms = []) {
  const { t } = useTranslation('survey');
  const [replyDiscardFunctions, setReplyDiscardFunctions] = useState([]);
  const hasUnsentReply = replyDiscardFunctions.length > 0;

  const registerUnsentReply = useCallback((discardReply) => {
    setReplyDiscardFunctions((functions) => [...functions, discardReply]);
    return () =>
      setReplyDiscardFunctions((functions) => functions.filter((each) => each !== discardReply));
  }, []);

  const hasFailedSave = forms.some(({ saveError }) => saveError !== null);
  const guard = useDiscardGuard(hasFailedSave || hasUnsentReply, () =>
    replyDiscardFunctions.forEach((discardReply) => discardReply()),
  );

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
