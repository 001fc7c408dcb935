import { Router } from 'express';
import { listSurveyedTypes } from '../../../domain/equipment.js';
import { listActiveTechnicians } from '../../features/accounts/list-queries.js';
import { removeDevice } from '../../features/device-removal/service.js';
import { findInstallSummary, listInstalls } from '../../features/installs/list-queries.js';
import { listOpenQuestionsOfInstall } from '../../features/questions/list-queries.js';
import {
  canAddDevice,
  canAssign,
  canCancel,
  canRemoveDevice,
  canUndoCancellation,
  mayHaveUnsyncedEdits,
} from '../../features/scheduling/rules.js';
import {
  addPlannedDevice,
  cancelInstall,
  reassignInstall,
  rescheduleInstall,
  undoCancellation,
} from '../../features/scheduling/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { getShownValues, handleForm, redirectWithMessage, UNCHANGED_MESSAGE } from '../forms.js';
import {
  cancellationSchema,
  deviceSchema,
  removalSchema,
  scheduleSchema,
  technicianSchema,
} from '../install-schemas.js';
import { getInstallTarget, loadInstallView } from '../install-view.js';

function redirectToInstall({ params }, response, message) {
  return redirectWithMessage(response, `/office/installs/${params.installId}`, message);
}

/** The forms that change an existing install, each on a page of its own. */
export function createInstallChangeRouter(context) {
  const { pool } = context;

  async function showReschedule({ params }, response) {
    response.render('installs/reschedule', await loadInstallView(pool, params.installId));
  }

  async function submitReschedule(request, response) {
    const fields = scheduleSchema.parse(request.body);
    const isChanged = await rescheduleInstall(context, {
      ...getInstallTarget(request, response),
      ...fields,
      shownValues: getShownValues(request),
    });
    await redirectToInstall(
      request,
      response,
      isChanged ? 'Install rescheduled.' : UNCHANGED_MESSAGE,
    );
  }

  async function showReassign({ params }, response) {
    const view = await loadInstallView(pool, params.installId);
    const technicians = await listActiveTechnicians(pool);
    response.render('installs/reassign', {
      ...view,
      technicians: technicians.filter(({ id }) => id !== view.install.technicianId),
      mayHaveUnsyncedEdits: mayHaveUnsyncedEdits(view.install),
    });
  }

  async function submitReassign(request, response) {
    const fields = technicianSchema.parse(request.body);
    const shownValues = getShownValues(request);
    const isChanged = await reassignInstall(context, {
      ...getInstallTarget(request, response),
      ...fields,
      requiresWarning: !request.body.wasWarned,
      shownValues,
    });
    const verb = shownValues?.technicianId === null ? 'assigned' : 'reassigned';
    const message = fields.technicianId ? `Install ${verb}.` : 'The install is now unassigned.';
    await redirectToInstall(request, response, isChanged ? message : UNCHANGED_MESSAGE);
  }

  async function showCancellation({ params }, response) {
    const view = await loadInstallView(pool, params.installId);
    response.render('installs/cancel', {
      ...view,
      mayHaveUnsyncedEdits: mayHaveUnsyncedEdits(view.install),
    });
  }

  async function submitCancellation(request, response) {
    const fields = cancellationSchema.parse(request.body);
    await cancelInstall(context, { ...getInstallTarget(request, response), ...fields });
    await redirectToInstall(request, response, 'Install cancelled.');
  }

  /** Shown only when the site has another open install. */
  async function showUndo({ params }, response) {
    const view = await loadInstallView(pool, params.installId);
    if (!view.install.cancelledAt) return response.redirect(view.installUrl);
    const { rows } = await listInstalls(pool, { view: 'active', siteId: view.install.siteId });
    return response.render('installs/undo-cancellation', { ...view, activeInstalls: rows });
  }

  async function submitUndo(request, response) {
    await undoCancellation(context, {
      ...getInstallTarget(request, response),
      isDuplicateConfirmed: Boolean(request.body.isDuplicateConfirmed),
    });
    await redirectToInstall(request, response, 'The install is back on the schedule.');
  }

  async function showAddDevice({ params }, response) {
    const view = await loadInstallView(pool, params.installId);
    const equipmentTypes = listSurveyedTypes(view.bundle.steps);
    response.render('installs/add-device', { ...view, equipmentTypes });
  }

  async function submitDevice(request, response) {
    const fields = deviceSchema.parse(request.body);
    await addPlannedDevice(context, { ...getInstallTarget(request, response), ...fields });
    await redirectToInstall(request, response, `${fields.label} added.`);
  }

  async function showRemoveDevice({ params: { installId, deviceId } }, response) {
    const view = await loadInstallView(pool, installId);
    const questions = await listOpenQuestionsOfInstall(pool, installId);
    response.render('installs/remove-device', {
      ...view,
      device: view.bundle.devices.find(({ id }) => id === deviceId),
      question: questions.findLast(
        (question) => question.kind === 'cannot_install' && question.deviceId === deviceId,
      ),
    });
  }

  async function submitRemoval(request, response) {
    await removeDevice(context, {
      ...getInstallTarget(request, response),
      ...removalSchema.parse(request.body),
      deviceId: request.params.deviceId,
    });
    await redirectToInstall(request, response, 'Device removed. Checkout no longer waits for it.');
  }

  /** Back, or an old tab, can open a form that the install no longer allows. Typed values keep it open. */
  function redirectUnless(isAllowed) {
    return async ({ params }, response, next) => {
      const install = requireRecord(await findInstallSummary(pool, params.installId));
      if (isAllowed(install) || response.locals.form) return next();
      return response.redirect(`/office/installs/${install.id}`);
    };
  }

  const router = Router();
  const addForm = (path, isAllowed, showPage, submitForm) =>
    router
      .route(`/:installId/${path}`)
      .get(redirectUnless(isAllowed), showPage)
      .post(handleForm(submitForm, showPage));
  addForm('reschedule', canAssign, showReschedule, submitReschedule);
  addForm('reassign', canAssign, showReassign, submitReassign);
  addForm('cancel', canCancel, showCancellation, submitCancellation);
  addForm('undo-cancellation', canUndoCancellation, showUndo, submitUndo);
  addForm('devices/new', canAddDevice, showAddDevice, submitDevice);
  addForm('devices/:deviceId/remove', canRemoveDevice, showRemoveDevice, submitRemoval);
  return router;
}
