import { evaluateInstall, groupByDeviceId } from '../../domain/evaluation.js';
import { isInstallReturned } from '../../domain/install-status.js';
import { findChangesSinceSigning } from '../../domain/read-back.js';
import { getInstallCheckIns } from '../features/check-ins/service.js';
import { listFlagReasons } from '../features/flag-reasons/queries.js';
import { getQueueCounts, listInstalls, MAX_COUNT } from '../features/installs/list-queries.js';
import { listUnownedAttachmentIds } from '../features/media/queries.js';
import { findPresence } from '../features/presence/queries.js';
import { findChangesSinceReturn } from '../features/reviews/changes-since-return.js';
import { listAnsweredAdvice, listReviews } from '../features/reviews/queries.js';
import { listExceptionViews } from './exception-view.js';
import { loadInstallView } from './install-view.js';
import { listReviewExceptions } from './review-exceptions.js';
import { arrangeDevices, getDevicePage } from './review-pages.js';

/** Lists the site's other unfinished installs, when approval could add a follow-up to them. */
async function listOtherActiveInstalls(pool, { install, evaluation }) {
  if (!evaluation.allDevices.some(({ notInstalled }) => notInstalled)) return [];
  const { rows } = await listInstalls(pool, { view: 'active', siteId: install.siteId });
  return rows.filter(({ id }) => id !== install.id);
}

/** Lists the devices that the office removed and that have work on them. */
function listRemovedDevices(bundle) {
  const evaluation = evaluateInstall({ ...bundle, ...bundle.removed });
  const exceptions = listExceptionViews(bundle, evaluation).filter(({ incident }) => incident);
  return evaluation.allDevices
    .map(({ device, steps }) => ({
      device,
      answeredSteps: steps.filter(({ status }) => status !== 'empty'),
      exceptions: exceptions.filter((exception) => exception.device === device),
    }))
    .filter((entry) => entry.answeredSteps.length > 0 || entry.exceptions.length > 0);
}

/** Loads what the review page shows. `deviceId` selects the page of devices. */
export async function loadReviewView(pool, installId, deviceId) {
  const view = await loadInstallView(pool, installId);
  const { bundle, evaluation } = view;
  const [reviews, answeredAdvice, flagReasons, presence, checkIns, unownedIds, { reviewCount }] =
    await Promise.all([
      listReviews(pool, installId),
      listAnsweredAdvice(pool, installId),
      listFlagReasons(pool),
      findPresence(pool, installId),
      getInstallCheckIns(pool, installId),
      listUnownedAttachmentIds(pool, installId),
      getQueueCounts(pool, MAX_COUNT + 2),
    ]);
  const lastReview = reviews.at(-1);
  const lastReturn = isInstallReturned(lastReview?.decision) ? lastReview : null;
  const changesSinceReturn = lastReturn ? findChangesSinceReturn(bundle, lastReturn) : [];
  const changesSinceSigning = bundle.signature
    ? findChangesSinceSigning(bundle.signature.readBack, evaluation)
    : [];
  const devices = arrangeDevices(view.devices, { bundle, lastReturn, changesSinceReturn });
  return {
    ...view,
    devices,
    devicePage: getDevicePage(devices, deviceId),
    exceptions: listReviewExceptions(view, {
      changesSinceSigning,
      checkIns,
      answeredAdvice: lastReview ? [] : answeredAdvice,
    }),
    lastReview,
    lastReturn,
    changesSinceReturn,
    changesSinceSigning,
    flagReasons,
    otherActiveInstalls: await listOtherActiveInstalls(pool, view),
    presence,
    reviewCount,
    removedDevices: listRemovedDevices(bundle),
    unownedAttachments: bundle.attachments.filter(({ id }) => unownedIds.includes(id)),
    photosByDeviceId: groupByDeviceId([...bundle.photos, ...bundle.removed.photos]),
    answersByDeviceId: groupByDeviceId([...bundle.answers, ...bundle.removed.answers]),
    flagsByDeviceId: groupByDeviceId(bundle.flags),
  };
}
