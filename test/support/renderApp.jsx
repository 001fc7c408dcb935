import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { VirtualizedList } from 'react-native';

import { closeAccount } from '@store/thunks';

import App from '../../App';
import { createNavigationState, launchFakeApp } from '../../dev/fakes/app';

// A list recomputes its window on a timer after each render, outside `act`. Jest has no layout, so
// the window never changes, and the timer is put off until the list has unmounted.
VirtualizedList.defaultProps = { updateCellsBatchingPeriod: 10 * 60_000 };

const openStores = [];

afterEach(async () => {
  for (const store of openStores.splice(0)) await act(() => store.dispatch(closeAccount()));
});

/** Awaits pending promises and the renders that they cause. */
export function flushPromises() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

/**
 * Renders the whole app over fakes. Other options go to `launchFakeApp`.
 * @param {object} [options]
 * @param {{ name: string, params?: object }[]} [options.routes] the screens stacked on Sites
 * @param {(app: object) => Promise<void>} [options.prepare] runs after launch, before the render
 * @returns {Promise<{ store: object, adapters: object, api: object, socket: object }>}
 */
export async function renderApp({ routes, prepare, ...launchOptions } = {}) {
  const app = await launchFakeApp(launchOptions);
  openStores.push(app.store);
  await prepare?.(app);
  render(
    <App
      store={app.store}
      adapters={app.adapters}
      initialNavigationState={routes && createNavigationState(routes)}
    />,
  );
  await flushPromises();
  return app;
}

/** Terminates the app, and returns the adapters with which `renderApp` relaunches it. */
export async function terminateApp({ store, adapters: { keyValueStorage, files } }) {
  await act(() => store.dispatch(closeAccount()));
  screen.unmount();
  return { keyValueStorage, files };
}

/** Advances the app's manual clock, which runs its auto-advance, retry and debounce timers. */
export function advanceTime({ adapters }, durationMs) {
  return act(() => adapters.clock.advanceTime(durationMs));
}

export async function press(name, role = 'button', scope = screen) {
  fireEvent.press(await scope.findByRole(role, { name }));
  await flushPromises();
}

/** Opens the drawer and presses one of its controls. */
export async function pressInDrawer(label) {
  await press('Open menu');
  // The drawer reveals itself through animated props, which do not update under Jest.
  fireEvent.press(screen.getByText(label, { includeHiddenElements: true }));
  await flushPromises();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

export async function setOnline({ adapters }, isOnline) {
  await act(async () => adapters.connectivity.setOnline(isOnline));
  await flushPromises();
}

/** Changes an install on the fake server and announces it, as the back office does. */
export async function changeInOffice({ api, socket }, installId, changeBundle) {
  api.updateBundle(installId, changeBundle);
  await act(async () => socket.emitChange());
  await flushPromises();
}
