import { INSTALL_STATUS_APPEARANCE } from '@constants/appearance';
import { COMMISSION_STEP_ID } from '@domain/steps';
import { selectDeviceEvaluation, selectInstall } from '@store/selectors';

/**
 * Returns the toast for a store notice, or `null` when the screens already show the event.
 * @returns {{ tone: string, message: string, route?: unknown[] } | null} `route` holds the
 *   arguments of `navigate` for a tap on the toast
 */
export function describeNotice(
  { type, installId, deviceId, stepId, questionId, status, reason },
  state,
  t,
) {
  const site = selectInstall(state, installId)?.site.name;
  const installRoute = ['Install', { installId }, { pop: true }];

  switch (type) {
    case 'answer_superseded':
      return {
        tone: 'warning',
        message: t('notice.answer_superseded', { site }),
        route: stepId ? ['Survey', { installId, deviceId, stepId }] : ['Checkout', { installId }],
      };
    case 'question_replied':
      return {
        tone: 'primary',
        message: t('notice.question_replied'),
        route: ['Conversation', { installId, questionId }],
      };
    case 'status_changed':
      return {
        tone: INSTALL_STATUS_APPEARANCE[status].tone,
        message: t('notice.status_changed', { site, status: t(`installStatus.${status}`) }),
        route: installRoute,
      };
    case 'install_cancelled':
      return { tone: 'error', message: t('sites:cancelled.toast', { site }), route: installRoute };
    case 'cancellation_undone':
      return {
        tone: 'primary',
        message: t('sites:cancelled.undoneToast', { site }),
        route: installRoute,
      };
    case 'flag_added':
      return { tone: 'warning', message: t('notice.flag_added', { site }), route: installRoute };
    case 'commission_failed':
      return {
        tone: 'error',
        message: t('notice.commission_failed', {
          device: selectDeviceEvaluation(state, installId, deviceId)?.device.label,
        }),
        route: ['Survey', { installId, deviceId, stepId: COMMISSION_STEP_ID }],
      };
    case 'submit_rejected':
      return {
        tone: 'error',
        message: t('syncStatus:submit.toast', { site }),
        route: installRoute,
      };
    case 'rows_unreadable':
      return {
        tone: 'warning',
        message: t('settings:diagnostics.toast'),
        route: ['Main', { screen: 'Settings' }, { pop: true }],
      };
    case 'work_lost':
      return { tone: 'warning', message: t('records:resend.toast', { site }), route: installRoute };
    case 'install_unlisted':
      return reason === 'expired'
        ? null
        : { tone: 'warning', message: t(`records:${reason}.toast`, { site }), route: installRoute };
    case 'storage_full':
      return { tone: 'error', message: t('errors:storage_full') };
    default:
      return null;
  }
}
