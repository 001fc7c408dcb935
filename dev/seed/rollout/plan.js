import { createHash } from 'node:crypto';
import { formatCsvLines } from '../../../server/src/features/exports/csv.js';
import { addCalendarDays, getWeekStart } from '../../../server/src/infrastructure/calendar.js';
import { ACCOUNTS } from '../accounts.js';
import { SURVEYS } from '../surveys.js';

const ROLLOUT_SITE_COUNT = 400;

const PAST_WEEK_COUNT = 5;
const WEEK_COUNT = 10;
const WORKDAY_COUNT = 5;

/** The contractors, each with the share of its installs that a reviewer returns. */
const FIRMS = [
  { firm: 'Sound Mechanical', returnRate: 0.05, names: ['Maya Chen', 'Luis Ortega', 'Tom Becker'] },
  {
    firm: 'Cascade Refrigeration',
    returnRate: 0.12,
    names: ['Ana Ruiz', 'Dev Patel', 'Erin Walsh'],
  },
  { firm: 'Tri-County Air', returnRate: 0.3, names: ['Cole Hansen', 'Nadia Karim'] },
  { firm: 'Rainier Controls', returnRate: 0.1, names: ['Sam Okoro', 'Jo Lindgren'] },
];

const CITIES = [
  ['Seattle', 'WA', '981'],
  ['Tacoma', 'WA', '984'],
  ['Spokane', 'WA', '992'],
  ['Portland', 'OR', '972'],
  ['Salem', 'OR', '973'],
  ['Eugene', 'OR', '974'],
  ['Boise', 'ID', '837'],
];
const STREETS = ['Main St', 'Alder Way', 'Pacific Ave', 'Mill Rd', 'Lake Dr', 'Market St'];
const CONTACTS = ['Pat Nguyen', 'Robin Shaw', 'Kim Alvarez', 'Lee Foster', 'Ari Goldman'];

const DEVICES = [
  { label: 'Back office', ...SURVEYS.gateway },
  { label: 'Dining room', ...SURVEYS.conventionalThermostat },
  { label: 'Produce shelf', ...SURVEYS.coolerSensor },
];

export const ROLLOUT_TECHNICIANS = FIRMS.flatMap(({ firm, returnRate, names }) =>
  names.map((displayName) => ({
    displayName,
    email: `${displayName.toLowerCase().replace(' ', '.')}@contractor.example`,
    password: ACCOUNTS.technician.password,
    role: 'technician',
    firm,
    returnRate,
  })),
);

/** Returns a number from 0 up to 1 that depends only on the arguments, so that every run is the same. */
export function getSeededFraction(index, purpose) {
  return createHash('sha256').update(`${index} ${purpose}`).digest().readUInt32BE() / 2 ** 32;
}

export function pickItem(items, index, purpose) {
  return items[Math.floor(getSeededFraction(index, purpose) * items.length)];
}

function createSite(index) {
  const [city, state, postalPrefix] = pickItem(CITIES, index, 'city');
  return {
    name: `Burger Barn #${1001 + index}`,
    storeNumber: String(1001 + index),
    addressLine: `${100 + index * 7} ${pickItem(STREETS, index, 'street')}`,
    city,
    state,
    postalCode: `${postalPrefix}${10 + (index % 80)}`,
    contactName: pickItem(CONTACTS, index, 'contact'),
    contactPhone: `(253) 555-01${String(index % 100).padStart(2, '0')}`,
  };
}

/**
 * Plans one visit for each site, on the workdays of ten weeks of which five are past. The last few
 * have no technician yet.
 * @param {string} today `YYYY-MM-DD`
 */
export function planRollout(today, siteCount = ROLLOUT_SITE_COUNT) {
  return Array.from({ length: siteCount }, (_, index) => {
    const weekOffset = Math.floor((index / siteCount) * WEEK_COUNT) - PAST_WEEK_COUNT;
    const dayOffset = weekOffset * 7 + Math.floor(getSeededFraction(index, 'day') * WORKDAY_COUNT);
    return {
      index,
      site: createSite(index),
      scheduledDate: addCalendarDays(getWeekStart(today), dayOffset),
      technician:
        index < siteCount * 0.97 ? pickItem(ROLLOUT_TECHNICIANS, index, 'technician') : null,
      devices: DEVICES,
    };
  });
}

/** Formats visits as the spreadsheet that a planner imports. */
export function formatRolloutCsv(visits) {
  const header = [
    'Site',
    'Store number',
    'Address',
    'City',
    'State',
    'Postal code',
    'Contact name',
    'Contact phone',
    'Date',
    'Technician email',
    'Gateway names',
    'Thermostat names',
    'Temperature sensor names',
  ];
  const records = visits.map(({ site, scheduledDate, technician, devices }) => [
    site.name,
    site.storeNumber,
    site.addressLine,
    site.city,
    site.state,
    site.postalCode,
    site.contactName,
    site.contactPhone,
    scheduledDate,
    technician?.email,
    ...devices.map(({ label }) => label),
  ]);
  return formatCsvLines([header, ...records]);
}
