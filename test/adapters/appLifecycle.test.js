import { AppState } from 'react-native';

import { appLifecycle } from '@adapters/appLifecycle';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the state %s as isActive %s', (state, expected) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});
