import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAdapters } from '@context/AdaptersContext';
import { selectIsOnline } from '@store/selectors';

import { REFRESH_INTERVAL_MS } from './useCheckIns';
import { useInterval } from '@hooks/useInterval';

const TICK_INTERVAL_MS = 5000;
const AGE_UNITS = [
  { name: 'days', durationMs: 24 * 60 * 60_000 },
  { name: 'hours', durationMs: 60 * 60_000 },
  { name: 'minutes', durationMs: 60_000 },
  { name: 'seconds', durationMs: 1000 },
];

/**
 * Tells the age of check-ins by the server's clock, and renders again as they grow older.
 * @param {import('@repositories/storage/checkIns').StoredCheckIns} checkIns
 * @returns {{ formatAge: (instant: string) => string, staleText: string | null }} `staleText` says
 *   when the phone last asked, if it is offline or its refreshes are failing
 */
export function useCheckInAge({ checkedAt, clockOffsetMs }) {
  const { t } = useTranslation('checkIns');
  const { clock } = useAdapters();
  const isOnline = useSelector(selectIsOnline);
  const [phoneTimeMs, setPhoneTimeMs] = useState(() => clock.now());
  useInterval(() => setPhoneTimeMs(clock.now()), TICK_INTERVAL_MS);

  const nowMs = Math.max(phoneTimeMs + clockOffsetMs, Date.parse(checkedAt));
  const formatAge = (instant) => {
    const ageMs = nowMs - Date.parse(instant);
    const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
    if (ageMs < TICK_INTERVAL_MS) return t('age.justNow');
    return t(`age.${unit.name}`, { count: Math.floor(ageMs / unit.durationMs) });
  };

  const isStale = !isOnline || nowMs - Date.parse(checkedAt) > 2 * REFRESH_INTERVAL_MS;
  const age = formatAge(checkedAt);
  const staleText = isOnline ? t('lastChecked', { age }) : t('lastCheckedOffline', { age });
  return { formatAge, staleText: isStale ? staleText : null };
}
