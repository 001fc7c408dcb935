import { useMemo } from 'react';
import { Provider as StoreProvider, useStore } from 'react-redux';

/** Returns a view of `store` whose state advances only while the screen is focused. */
function createFocusedStore(store, navigation) {
  let state = store.getState();

  function subscribe(listener) {
    const updateState = () => {
      if (!navigation.isFocused()) return;
      state = store.getState();
      listener();
    };
    const unsubscribers = [
      store.subscribe(updateState),
      navigation.addListener('focus', updateState),
    ];
    updateState();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { ...store, getState: () => state, subscribe };
}

/**
 * Keeps a covered screen from selecting and rendering on each edit made in the screen above it.
 * The stack's `freezeOnBlur` leaves the screen directly below the top one running.
 */
const FocusedStoreProvider = ({ navigation, children }) => {
  const store = useStore();
  const focusedStore = useMemo(() => createFocusedStore(store, navigation), [store, navigation]);
  return <StoreProvider store={focusedStore}>{children}</StoreProvider>;
};

export default FocusedStoreProvider;
