import { useDeferredValue } from 'react';

/** Mounts content that starts off screen in a background render, after the rest of the screen. */
const Deferred = ({ children }) => {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
};

export default Deferred;
