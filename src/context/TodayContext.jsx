import { createContext, useContext, useEffect, useState } from 'react';

import { getLocalDate, getMillisecondsUntilMidnight } from '@utils/dates';

import { useAdapters } from './AdaptersContext';

const TodayContext = createContext(null);

/** Provides the local date. It is read at midnight, and on foreground in case the clock changed. */
export const TodayProvider = ({ children }) => {
  const { clock, appLifecycle } = useAdapters();
  const [today, setToday] = useState(() => getLocalDate(clock.now()));

  useEffect(() => {
    let timerId;
    const updateDate = () => {
      setToday(getLocalDate(clock.now()));
      scheduleUpdate();
    };
    const scheduleUpdate = () => {
      clock.clearTimeout(timerId);
      timerId = clock.setTimeout(updateDate, getMillisecondsUntilMidnight(clock.now()));
    };
    scheduleUpdate();
    const unsubscribe = appLifecycle.subscribe(updateDate);
    return () => {
      unsubscribe();
      clock.clearTimeout(timerId);
    };
  }, [appLifecycle, clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
};

/** Returns the phone's date as `YYYY-MM-DD`. */
export const useToday = () => useContext(TodayContext);
