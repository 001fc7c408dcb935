import { screen } from '@testing-library/react-native';

import { findTranslation } from '@domain/step-text';
import { selectSignature } from '@store/selectors';
import { saveAnswer, saveSignature, setPreference } from '@store/thunks';

import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_SIGNATURE } from '../../dev/fakes/images';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { renderApp } from '../support/renderApp';

const STEP_ID = 'thermostat-cool-check';
const FAILED_OPTION = 'No cooling';

function buildInstall() {
  const bundle = buildBundle(SAMPLE_INSTALLS.reference, { completedCount: 3 });
  const answer = bundle.answers.find(({ stepId }) => stepId === STEP_ID);
  const step = bundle.steps.find(({ id }) => id === STEP_ID);
  const [label, option] = [step.label, FAILED_OPTION].map((text) =>
    findTranslation(step, 'es', text),
  );
  const target = { installId: bundle.install.id, deviceId: answer.deviceId, stepId: STEP_ID };
  return { bundle, answer, target, label, option };
}

function renderInSpanish(screenName, bundle, actions = []) {
  return renderApp({
    bundles: [bundle],
    routes: [{ name: screenName, params: { installId: bundle.install.id } }],
    prepare: async ({ store }) => {
      for (const action of [setPreference({ name: 'language', value: 'es' }), ...actions]) {
        await store.dispatch(action);
      }
    },
  });
}

test('a conflict names its step and its answers in Spanish', async () => {
  const { bundle, answer, label, option } = buildInstall();
  answer.conflicts = [{ value: FAILED_OPTION, updatedAt: answer.updatedAt, authorId: null }];

  await renderInSpanish('Checkout', bundle);

  expect(await screen.findByText(new RegExp(`dos respuestas para ${label}`))).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(option))).toBeOnTheScreen();
});

test('a check that failed after signing is listed as a change in Spanish', async () => {
  const { bundle, target, label, option } = buildInstall();

  await renderInSpanish('Checkout', bundle, [
    saveSignature({ ...target, ...SAMPLE_SIGNATURE }),
    saveAnswer({ ...target, value: FAILED_OPTION }),
  ]);

  expect(await screen.findByText(new RegExp(`${label}: ${option}`))).toBeOnTheScreen();
});

test('a signature stores the untranslated texts', async () => {
  const { bundle, target } = buildInstall();

  const { store } = await renderInSpanish('Checkout', bundle, [
    saveAnswer({ ...target, value: FAILED_OPTION }),
    saveSignature({ ...target, ...SAMPLE_SIGNATURE }),
  ]);

  const { readBack } = selectSignature(store.getState(), target.installId);
  expect(readBack.flatMap(({ exceptions }) => exceptions)).toMatchObject([
    { text: expect.stringContaining(FAILED_OPTION) },
  ]);
});
