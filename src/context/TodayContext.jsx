import { createContext, useContext, useEffect, useState } from 'react';

import { getLocalDate } from '@utils/dates';

import { useAdapters } from './AdaptersContext';

const TodayContext = createContext(null);

/** Provides the local date. It is read on each foreground, because the process can outlive midnight. */
export const TodayProvider = ({ children }) => {
  const { clock, appLifecycle } = useAdapters();
  const [today, setToday] = useState(() => getLocalDate(clock.now()));

  useEffect(
    () => appLifecycle.subscribe(() => setToday(getLocalDate(clock.now()))),
    [appLifecycle, clock],
  );

  return <TodayContext value={today}>{children}</TodayContext>;
};

/** Returns the phone's date as `YYYY-MM-DD`. */
export const useToday = () => useContext(TodayContext);
