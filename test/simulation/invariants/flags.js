import assert from 'node:assert/strict';

import { isReturnUnchanged, listFlaggedSteps } from '@screens/App/Install/flaggedSteps.js';
import * as selectors from '@store/selectors/index.js';

import { isSameValue, KEYS } from '../Model.js';
import { listValues } from '../snapshots.js';
import { listPhotoIds, select } from '../steps/scope.js';

/** Whether the phone shows a reply, or other content than the reviewer flagged, and no blank. */
function isFlagUpdated(scope, snapshot, { id, deviceId, stepId, messages }) {
  const flagged = scope.model.flaggedContents.get(id);
  const { notInstalled, steps } = select(scope, selectors.selectDeviceEvaluation, deviceId);
  const hasReply = messages.length > 0;
  if (notInstalled) return hasReply || !flagged.notInstalledIds.includes(notInstalled.id);

  const isPutBack = stepId === 'serial' && flagged.notInstalledIds.length > 0;
  const [value = null] = listValues(snapshot, KEYS.answer(deviceId, stepId));
  const isChanged =
    stepId === 'photos'
      ? !isSameValue(listPhotoIds(scope, deviceId).toSorted(), flagged.photoIds.toSorted())
      : !isSameValue(value, flagged.value);
  const { isBlank } = steps.find(({ step }) => step.id === stepId);
  return (hasReply || isPutBack || isChanged) && !isBlank;
}

/** Checks the rules behind "Fix next step", and behind the question before an unchanged submit. */
export function assertFlaggedStepsMatchModel(phone, model, snapshot) {
  const scope = { phone, model };
  const flags = select(scope, selectors.selectFlags);
  if (flags.length === 0) return;
  const flaggedSteps = listFlaggedSteps(
    flags,
    select(scope, selectors.selectSteps),
    select(scope, selectors.selectEvaluation),
  );
  const expectedUpdates = flaggedSteps.map(({ flag, isUpdated }) => {
    const isExpected = isFlagUpdated(scope, snapshot, flag);
    assert.equal(isUpdated, isExpected, `Flagged step ${flag.stepId} has isUpdated ${isUpdated}`);
    return isExpected;
  });

  const install = phone.getInstall(model.installId);
  const shouldAsk =
    install.status === 'returned' && flaggedSteps.length > 0 && !expectedUpdates.includes(true);
  const isAsking = isReturnUnchanged(install, flaggedSteps);
  assert.equal(isAsking, shouldAsk, `Submit ${isAsking ? 'asks' : 'does not ask'} first`);
}
