import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Requires confirmation before leaving a page whose save failed, or that has an unsent reply.
 * @param {ReturnType<import('@hooks/useAutosave').useAutosave>[]} [forms] the page's forms
 * @returns {{ leaveStep: (navigate: () => void) => Promise<void>,
 *   registerUnsentReply: () => () => void, dialogProps: object }} `registerUnsentReply` returns the
 *   function that unregisters the reply; `dialogProps` is for a ConfirmDialog
 */
export function useUnsavedGuard(forms = []) {
  const { t } = useTranslation('survey');
  const navigation = useNavigation();
  const [blockedExit, setBlockedExit] = useState(null);
  const [unsentReplyCount, setUnsentReplyCount] = useState(0);
  const hasUnsentReply = unsentReplyCount > 0;

  const registerUnsentReply = useCallback(() => {
    setUnsentReplyCount((count) => count + 1);
    return () => setUnsentReplyCount((count) => count - 1);
  }, []);

  const hasFailedSave = forms.some(({ saveError }) => saveError !== null);
  usePreventRemove((hasFailedSave || hasUnsentReply) && !blockedExit, ({ data }) =>
    setBlockedExit({ navigate: () => navigation.dispatch(data.action) }),
  );

  const leaveStep = async (navigate) => {
    const results = await Promise.all(forms.map((form) => form.waitForSave()));
    if (results.every(Boolean) && !hasUnsentReply) navigate();
    else setBlockedExit({ navigate });
  };

  const dialogProps = {
    isVisible: blockedExit !== null,
    isDestructive: true,
    title: t('unsaved.title'),
    message: hasFailedSave ? t('unsaved.message') : t('unsaved.replyMessage'),
    confirmLabel: t('unsaved.leave'),
    cancelLabel: t('unsaved.stay'),
    onConfirm: () => blockedExit.navigate(),
    onCancel: () => setBlockedExit(null),
  };
  return { leaveStep, registerUnsentReply, dialogProps };
}
