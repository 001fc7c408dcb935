import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@context/TodayContext';
import { formatCalendarDate, formatTime, getLocalDate } from '@utils/dates';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1000 * 1000;

/** Caches the weekday and month names, because `returnObjects` translates all 19 on each call. */
const calendarsByLanguage = {};

/** Returns formatters for dates and sizes in the current language. */
export function useFormatters() {
  const { t, i18n } = useTranslation('common');
  const today = useToday();

  return useMemo(() => {
    calendarsByLanguage[i18n.language] ??= t('calendar', { returnObjects: true });
    const calendar = calendarsByLanguage[i18n.language];
    const formatDate = (calendarDate) => formatCalendarDate(calendarDate, calendar);
    const isToday = (instant) => getLocalDate(instant) === today;
    const formatDateTime = (instant) =>
      `${isToday(instant) ? t('today') : formatDate(getLocalDate(instant))}, ${formatTime(instant)}`;

    return {
      /** "Fri 8 Jan" */
      formatDate,
      /** "Today, 14:32" or "Fri 8 Jan, 14:32" */
      formatDateTime,
      /** "14:32" today, otherwise "Fri 8 Jan, 14:32" */
      formatRecentTime: (instant) =>
        isToday(instant) ? formatTime(instant) : formatDateTime(instant),
      /** "640 KB" or "3.1 MB" */
      formatBytes: (bytes) =>
        bytes < BYTES_PER_MEGABYTE
          ? t('kilobytes', { size: Math.ceil(bytes / BYTES_PER_KILOBYTE) })
          : t('megabytes', { size: Math.round((bytes / BYTES_PER_MEGABYTE) * 10) / 10 }),
    };
  }, [t, i18n, today]);
}
