import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectInstall, selectSignature } from '@store/selectors';
import { saveAnswer, saveSignature } from '@store/thunks';

import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_SIGNATURE } from '../../dev/fakes/images';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { flushPromises, press, renderApp, typeText } from '../support/renderApp';

const NAME = "Manager's name";
const SUBMIT = 'Submit for review';

async function renderCheckout(bundle) {
  const installId = bundle.install.id;
  const routes = [{ name: 'Checkout', params: { installId } }];
  const { store } = await renderApp({ bundles: [bundle], routes });
  return {
    run: (createThunk, input) => act(() => store.dispatch(createThunk({ installId, ...input }))),
    select: (selector) => selector(store.getState(), installId),
  };
}

async function renderSignedCheckout() {
  const app = await renderCheckout(buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 }));
  await app.run(saveSignature, SAMPLE_SIGNATURE);
  return app;
}

describe('a name typed after signing', () => {
  test('stays editable while it is being typed', async () => {
    await renderSignedCheckout();

    await typeText(NAME, 'Me');
    await typeText(NAME, 'Mei Tanaka');

    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Mei Tanaka');
  });

  test('is fixed once the field loses focus', async () => {
    await renderSignedCheckout();
    await typeText(NAME, 'Mei Tanaka');

    fireEvent(screen.getByLabelText(NAME), 'blur');
    await flushPromises();

    expect(screen.getByLabelText(NAME)).toHaveProp('readOnly', true);
    expect(screen.getByText(/To change it, clear the signature/)).toBeOnTheScreen();
  });

  test('goes to the signature at Submit', async () => {
    const { select } = await renderSignedCheckout();
    await typeText(NAME, 'Mei Tanaka');

    await press(SUBMIT);

    expect(select(selectSignature).managerName).toBe('Mei Tanaka');
    expect(select(selectInstall).status).toBe('submitted');
  });
});

describe('in a returned install', () => {
  test('another name needs a new signature', async () => {
    await renderCheckout(buildBundle(SAMPLE_INSTALLS.returned));
    expect(screen.getByLabelText(NAME)).toHaveProp('readOnly', true);

    await press('Clear');
    fireEvent.press(screen.getAllByRole('button', { name: 'Clear' }).pop());
    await flushPromises();
    await typeText(NAME, 'Lee Park');

    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Lee Park');
    expect(screen.getByRole('button', { name: SUBMIT })).toBeDisabled();
  });

  test('Submit asks first when no flagged step has changed', async () => {
    const { select } = await renderCheckout(buildBundle(SAMPLE_INSTALLS.returned));

    await press(SUBMIT);

    expect(screen.getByText('Submit without a fix?')).toBeOnTheScreen();
    expect(select(selectInstall)).toMatchObject({ status: 'returned', submit: { state: 'none' } });
  });

  test('Submit anyway submits', async () => {
    const { select } = await renderCheckout(buildBundle(SAMPLE_INSTALLS.returned));

    await press(SUBMIT);
    await press('Submit anyway');

    expect(select(selectInstall).status).toBe('submitted');
  });

  test('Submit does not ask after a flagged step has changed', async () => {
    const bundle = buildBundle(SAMPLE_INSTALLS.returned);
    const { run, select } = await renderCheckout(bundle);
    const { deviceId, stepId, value } = bundle.answers.find((answer) =>
      bundle.flags.some(
        (flag) => flag.deviceId === answer.deviceId && flag.stepId === answer.stepId,
      ),
    );
    await run(saveAnswer, { deviceId, stepId, value: [...value].reverse() });

    await press(SUBMIT);

    expect(select(selectInstall).status).toBe('submitted');
  });
});
