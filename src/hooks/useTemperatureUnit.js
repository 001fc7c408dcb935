import { useSelector } from 'react-redux';

import { useAdapters } from '@context/AdaptersContext';
import { selectPreferences } from '@store/selectors';

/** Returns the chosen temperature unit, or else that of the phone's region, or else `null`. */
export function useTemperatureUnit() {
  const { system } = useAdapters();
  const preferredUnit = useSelector((state) => selectPreferences(state).temperatureUnit);
  return preferredUnit ?? system.getTemperatureUnit();
}
