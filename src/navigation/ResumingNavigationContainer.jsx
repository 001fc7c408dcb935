import { NavigationContainer } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';

import { useTapGuard } from '@context/TapGuardContext';
import { selectDeviceEvaluation, selectOpenStep } from '@store/selectors';
import { rememberOpenStep } from '@store/thunks';

import { buildOpenStepState, findOpenStep } from './openStep';

function selectResumableStep(state) {
  const openStep = selectOpenStep(state);
  const hasDevice =
    openStep && selectDeviceEvaluation(state, openStep.installId, openStep.deviceId);
  return hasDevice ? openStep : null;
}

/** A NavigationContainer that stores the open survey step, and starts on it after a relaunch. */
const ResumingNavigationContainer = ({ initialState, ...containerProps }) => {
  const store = useStore();
  const { guardScreen } = useTapGuard();
  const [resumedStep] = useState(() => selectResumableStep(store.getState()));
  const openStepRef = useRef(resumedStep);

  const handleStateChange = (navigationState) => {
    guardScreen();
    const openStep = findOpenStep(navigationState);
    if (shallowEqual(openStep, openStepRef.current)) return;
    openStepRef.current = openStep;
    // A failed write is ignored: it affects only the initial route of the next launch.
    store.dispatch(rememberOpenStep(openStep)).catch(() => {});
  };

  return (
    <NavigationContainer
      initialState={initialState ?? (resumedStep ? buildOpenStepState(resumedStep) : undefined)}
      onStateChange={handleStateChange}
      {...containerProps}
    />
  );
};

export default ResumingNavigationContainer;
