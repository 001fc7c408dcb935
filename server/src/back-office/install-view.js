import { listShownAttachments } from '../../domain/attachments.js';
import { groupByEquipmentType } from '../../domain/equipment.js';
import { evaluateInstall } from '../../domain/evaluation.js';
import { getBundle } from '../features/installs/bundle.js';
import { findInstallSummary } from '../features/installs/list-queries.js';
import { findFollowUpId } from '../features/installs/schedule-queries.js';
import { requireRecord } from '../infrastructure/errors.js';
import { listExceptionViews } from './exception-view.js';
import { getIdempotencyKey } from './forms.js';

/** Loads what every page of an install shows. `devices` holds the evaluations in display order. */
export async function loadInstallView(pool, installId) {
  // The summary is read first, so that its revision and submittedAt are never newer than the work.
  const summary = requireRecord(await findInstallSummary(pool, installId));
  const bundle = await getBundle(pool, installId);
  const evaluation = evaluateInstall(bundle);
  return {
    bundle,
    install: { ...bundle.install, ...summary },
    installUrl: `/office/installs/${summary.id}`,
    evaluation,
    exceptions: listExceptionViews(bundle, evaluation),
    earlyDepartureAttachments: listShownAttachments(bundle, bundle.install.earlyDeparture?.id),
    followUpId: await findFollowUpId(pool, installId),
    devices: groupByEquipmentType(evaluation.allDevices).flatMap((group) => group.devices),
  };
}

/** Returns the `target` of `changeInstall` for a posted form. */
export function getInstallTarget(request, response) {
  return {
    installId: request.params.installId,
    actorId: response.locals.account.id,
    idempotencyKey: getIdempotencyKey(request),
  };
}
