import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the device adapters that the entry passed to the app. */
export const useAdapters = () => useContext(AdaptersContext);
