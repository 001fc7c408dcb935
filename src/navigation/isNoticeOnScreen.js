import { COMMISSION_STEP_ID } from '@domain/steps';

/** The notices that the top of an install's overview and Checkout already shows. */
const INSTALL_NOTICE_TYPES = ['status_changed', 'flag_added', 'submit_rejected'];

/** Returns whether the open `route` shows what the notice reports, so that a toast would repeat it. */
export function isNoticeOnScreen({ type, installId, deviceId, questionId }, route) {
  if (!installId || route?.params?.installId !== installId) return false;
  if (type === 'question_replied') return route.params.questionId === questionId;
  if (type === 'commission_failed') {
    return route.params.deviceId === deviceId && route.params.stepId === COMMISSION_STEP_ID;
  }
  return INSTALL_NOTICE_TYPES.includes(type) && ['Install', 'Checkout'].includes(route.name);
}
