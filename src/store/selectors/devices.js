import { createSelector } from '@reduxjs/toolkit';

import { getDeviceViews } from '@repositories/readModels/localView.js';

/** Lists every device of an install, without evaluating it; empty until it is downloaded. */
export const selectDevices = createSelector(
  [({ tables }, installId) => getDeviceViews(tables, installId)],
  (deviceViews) => (deviceViews ?? []).map(({ device }) => device),
);
