import { AppState } from 'react-native';

export const appLifecycle = {
  /** Calls `listener(isActive)` on every change, and returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
