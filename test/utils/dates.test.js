import { formatCalendarDate, getLocalDate } from '@utils/dates';

import common from '../../src/i18n/locales/en/common.json';

test('formats a calendar date as that date', () => {
  expect(formatCalendarDate('2027-01-08', common.calendar)).toBe('Fri 8 Jan');
});

test('gives the local date of an instant just before midnight', () => {
  expect(getLocalDate(new Date(2027, 0, 8, 23, 59))).toBe('2027-01-08');
});

test('carries a day offset into the next year', () => {
  expect(getLocalDate(new Date(2026, 11, 31, 12), 1)).toBe('2027-01-01');
});
