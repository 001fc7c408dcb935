import { CommonActions, StackActions } from '@react-navigation/native';

import { INSTALL_STATUS_APPEARANCE } from '@constants/appearance';
import { COMMISSION_STEP_ID } from '@domain/steps';
import { selectDeviceEvaluation, selectInstall } from '@store/selectors';

/**
 * Returns the toast for a store notice, or `null` when the screens already show the event.
 * @returns {{ tone: string, message: string, action?: object } | null} `action` is the navigation
 *   action for a tap on the toast
 */
export function describeNotice(
  { type, installId, deviceId, stepId, questionId, status, reason },
  state,
  t,
) {
  const site = selectInstall(state, installId)?.site.name;
  const installAction = CommonActions.navigate('Install', { installId }, { pop: true });
  // `navigate` would replace the params of an open step or conversation, and drop its unsaved input.
  const pushScreen = (name, params) => StackActions.push(name, { installId, ...params });

  switch (type) {
    case 'answer_superseded':
      return {
        tone: 'warning',
        message: t('notice.answer_superseded', { site }),
        action: stepId
          ? pushScreen('Survey', { deviceId, stepId })
          : CommonActions.navigate('Checkout', { installId }),
      };
    case 'question_replied':
      return {
        tone: 'primary',
        message: t('notice.question_replied'),
        action: pushScreen('Conversation', { questionId }),
      };
    case 'status_changed':
      return {
        tone: INSTALL_STATUS_APPEARANCE[status].tone,
        message: t('notice.status_changed', { site, status: t(`installStatus.${status}`) }),
        action: installAction,
      };
    case 'install_cancelled':
      return {
        tone: 'error',
        message: t('sites:cancelled.toast', { site }),
        action: installAction,
      };
    case 'cancellation_undone':
      return {
        tone: 'primary',
        message: t('sites:cancelled.undoneToast', { site }),
        action: installAction,
      };
    case 'flag_added':
      return { tone: 'warning', message: t('notice.flag_added', { site }), action: installAction };
    case 'commission_failed':
      return {
        tone: 'error',
        message: t('notice.commission_failed', {
          device: selectDeviceEvaluation(state, installId, deviceId)?.device.label,
        }),
        action: pushScreen('Survey', { deviceId, stepId: COMMISSION_STEP_ID }),
      };
    case 'submit_rejected':
      return {
        tone: 'error',
        message: t('syncStatus:submit.toast', { site }),
        action: installAction,
      };
    case 'rows_unreadable':
      return {
        tone: 'warning',
        message: t('settings:diagnostics.toast'),
        action: CommonActions.navigate('Main', { screen: 'Settings' }, { pop: true }),
      };
    case 'work_lost':
      return {
        tone: 'warning',
        message: t('records:resend.toast', { site }),
        action: installAction,
      };
    case 'install_unlisted':
      return reason === 'expired'
        ? null
        : {
            tone: 'warning',
            message: t(`records:${reason}.toast`, { site }),
            action: installAction,
          };
    case 'storage_full':
      return { tone: 'error', message: t('errors:storage_full') };
    default:
      return null;
  }
}
