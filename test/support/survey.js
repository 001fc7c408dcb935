import { act, screen, waitFor } from '@testing-library/react-native';

import { selectDeviceEvaluation } from '@store/selectors';
import { saveAnswer } from '@store/thunks';

import { buildBundle } from '../../dev/fakes/bundles';
import { failWithFullDisk } from '../../dev/fakes/faults';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { renderApp, flushPromises } from './renderApp';

/**
 * Renders one step of a device. Other options go to `renderApp`.
 * @param {string} label the device's label
 * @param {string} stepId
 * @param {object} [options]
 * @param {object} [options.bundle] by default the reference site, not started
 * @param {Record<string, unknown>} [options.answers] the device's answers so far, by step id
 * @param {boolean} [options.hasOverview] whether the install overview is below the step
 */
export async function renderStep(
  label,
  stepId,
  {
    bundle = buildBundle(SAMPLE_INSTALLS.reference),
    answers = {},
    hasOverview = false,
    ...options
  } = {},
) {
  const installId = bundle.install.id;
  const findDeviceId = (deviceLabel) =>
    bundle.devices.find((each) => each.label === deviceLabel).id;
  const deviceId = findDeviceId(label);
  const app = await renderApp({
    bundles: [bundle],
    routes: [
      ...(hasOverview ? [{ name: 'Install', params: { installId } }] : []),
      { name: 'Survey', params: { installId, deviceId, stepId } },
    ],
    prepare: async ({ store }) => {
      for (const [answeredStepId, value] of Object.entries(answers)) {
        await store.dispatch(saveAnswer({ installId, deviceId, stepId: answeredStepId, value }));
      }
    },
    ...options,
  });

  /** Returns a stored value; by default that of the rendered step. */
  const getValue = (valueStepId = stepId, deviceLabel = label) =>
    selectDeviceEvaluation(app.store.getState(), installId, findDeviceId(deviceLabel)).steps.find(
      ({ step }) => step.id === valueStepId,
    )?.value;

  return { ...app, installId, deviceId, getValue };
}

/** Renders the overview of `bundle`'s install. `options` go to `renderApp`. */
export function renderOverview(bundle, options) {
  const routes = [{ name: 'Install', params: { installId: bundle.install.id } }];
  return renderApp({ bundles: [bundle], routes, ...options });
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function scanBarcode({ adapters }, data, type) {
  await waitFor(() => expect(adapters.camera.getPreviewProps()).not.toBeNull());
  await act(async () => adapters.camera.scanBarcode({ data, type }));
  await flushPromises();
}

/** Makes every write fail as on a full disk, and returns a function that restores writing. */
export function fillStorage({ adapters }) {
  const spy = jest.spyOn(adapters.keyValueStorage, 'setItems').mockImplementation(failWithFullDisk);
  return () => spy.mockRestore();
}
