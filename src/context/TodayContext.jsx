import { createContext, useContext, useEffect, useState } from 'react';

import { getLocalDate } from '@utils/dates';

import { useAdapters } from './AdaptersContext';

const TodayContext = createContext(null);

/** A phone keeps the app in memory overnight, so the date is read again on each return to it. */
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
