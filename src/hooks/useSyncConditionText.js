import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from './useErrorMessage';
import { formatSubmitBlockers } from './useSubmitBlockerText';

/** A routine condition ends by itself, so only the screens about uploads mention it. */
export const CONDITION_APPEARANCE = {
  sending: { tone: 'primary', icon: faCloudArrowUp, isRoutine: true },
  offline: { tone: 'primary', icon: faCloudArrowUp, isRoutine: true },
  server_failing: { tone: 'warning', icon: faTriangleExclamation },
  rejected: { tone: 'error', icon: faCircleExclamation },
  submit_rejected: { tone: 'error', icon: faCircleExclamation },
  discarded: { tone: 'warning', icon: faTrashCan },
  device_deleted: { tone: 'warning', icon: faTrashCan },
  missing: { tone: 'error', icon: faCircleExclamation },
  name_rejected: { tone: 'warning', icon: faSignature },
  unreadable: { tone: 'error', icon: faCircleExclamation },
  other_account: { tone: 'warning', icon: faUserClock },
};

const INCOMPLETE_ERROR_CODES = [
  'submit_conditions_unmet',
  'uploads_missing',
  'signature_replaced',
  'submit_already_rejected',
];

export const needsAttention = (condition) => !CONDITION_APPEARANCE[condition.type].isRoutine;

export const isInstallProblem = (condition) =>
  needsAttention(condition) && condition.type !== 'other_account';

const listSiteNames = (droppedItems) => [...new Set(droppedItems.map(({ siteName }) => siteName))];

/** Returns text such as "Harbor Grill: Photo (3), Answer (1)". */
function formatDroppedItems(droppedItems, t) {
  const formatSite = (name) => {
    const kinds = droppedItems
      .filter(({ siteName, kind }) => siteName === name && kind)
      .map(({ kind, count }) =>
        t('syncStatus:droppedKind', { kind: t(`checkout:outbox.kind.${kind}`), total: count }),
      );
    return [name, kinds.join(', ')].filter(Boolean).join(': ');
  };
  return listSiteNames(droppedItems).map(formatSite).join(' · ');
}

/**
 * Returns a function that puts a condition of `selectSyncStatus` into the technician's words.
 * Without a condition, it says that everything has reached the server.
 * @returns {(condition?: import('@store/selectors/syncStatus').SyncCondition) =>
 *   { tone: string, icon: object, title: string, message?: string }}
 */
export function useSyncConditionText() {
  const { t } = useTranslation('syncStatus');
  const getErrorMessage = useErrorMessage();

  /** Gives the reason that applies now, which an edit or a pull can have changed. */
  const getSubmitReason = ({ error, blockers, damagedImages }) => {
    if (!INCOMPLETE_ERROR_CODES.includes(error.code)) return getErrorMessage(error);
    if (damagedImages.length > 0) {
      const names = damagedImages.map(({ deviceLabel, stepLabel }) =>
        deviceLabel ? `${deviceLabel} · ${stepLabel}` : t('checkout:outbox.kind.signature'),
      );
      return t('submit.damaged', { count: names.length, images: [...new Set(names)].join(', ') });
    }
    if (blockers.length > 0) {
      return t('submit.blockers', { blockers: formatSubmitBlockers(blockers, t) });
    }
    const isResolved = error.isCauseKnown && error.code !== 'signature_replaced';
    return isResolved ? t('submit.ready') : getErrorMessage(error);
  };

  return (condition) => {
    if (!condition) return { tone: 'success', icon: faCircleCheck, title: t('common:allSent') };
    const { type, count, error, droppedItems = [], rejectedSubmit } = condition;
    const { tone, icon } = CONDITION_APPEARANCE[type];
    if (rejectedSubmit) {
      return {
        tone,
        icon,
        title: t('install:status.rejected'),
        message: getSubmitReason(rejectedSubmit),
      };
    }
    const siteNames = condition.siteNames ?? listSiteNames(droppedItems).filter(Boolean);
    const sites = siteNames.join(', ') || t('unknownSite');
    const message = t(`condition.${type}.message`, {
      count,
      reason: error && getErrorMessage(error),
      items: formatDroppedItems(droppedItems, t),
      sites,
    });
    return { tone, icon, title: t(`condition.${type}.title`, { count, sites }), message };
  };
}
