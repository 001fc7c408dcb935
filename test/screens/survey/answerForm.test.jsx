import { act, renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Provider, useSelector } from 'react-redux';

import { useAnswerForm } from '@screens/App/Survey/useAnswerForm';
import { selectDeviceEvaluation } from '@store/selectors';
import { closeAccount } from '@store/thunks';

import { launchFakeApp } from '../../../dev/fakes/app';
import { buildBundle } from '../../../dev/fakes/bundles';
import { waitForever } from '../../../dev/fakes/faults';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { flushPromises } from '../../support/renderApp';

test('keeps a keystroke that arrives just as the previous one is saved', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small);
  const { store, adapters } = await launchFakeApp({ bundles: [bundle] });
  const [installId, deviceId] = [bundle.install.id, bundle.devices[1].id];
  const useTypedForm = () => {
    const { steps } = useSelector((state) => selectDeviceEvaluation(state, installId, deviceId));
    const form = useAnswerForm({ installId, deviceId, stepId: steps[0].step.id }, steps[0]);
    // A layout effect falls between a commit and its passive effects, as a native event can.
    useLayoutEffect(() => {
      if (form.saveState !== 'saved' || steps[0].value !== 'A') return;
      adapters.keyValueStorage.setItems = waitForever;
      form.changeValue('A4');
    });
    return form;
  };
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { result } = renderHook(useTypedForm, { wrapper });

  await act(() => result.current.changeValue('A'));
  await flushPromises();

  expect(result.current).toMatchObject({ value: 'A4', saveState: 'saving' });
  store.dispatch(closeAccount());
});
