import { FAKE_TECHNICIAN } from '../fakes/api';
import { buildBundle } from '../fakes/bundles';
import { ACCOUNTS } from '../seed/accounts';
import { SAMPLE_INSTALLS } from '../seed/installs';

/** Every state is shown on a Monday at 14:32, so that screenshots differ only when a screen does. */
export const NOW_MS = new Date(2027, 0, 11, 14, 32).getTime();

export const getInstant = (minutesAgo) => new Date(NOW_MS - minutesAgo * 60_000).toISOString();

const LONG_SITE = {
  addressLine: '12875 Northeast Martin Luther King Junior Boulevard, Building C',
  city: 'Mountlake Terrace Heights',
  contactName: 'María Guadalupe Fernández de la Cruz-Montgomery',
};

export function createTechnician({ hasLongNames }) {
  const { displayName, email } = hasLongNames
    ? {
        displayName: 'Alexandria Konstantinopoulos-Featherstonehaugh',
        email: 'alexandria.konstantinopoulos@northwest-mechanical.example',
      }
    : ACCOUNTS.technician;
  return { ...FAKE_TECHNICIAN, displayName, email };
}

/**
 * Returns a bundle for each name in SAMPLE_INSTALLS. The reference site is in progress, with its
 * first `completedCount` devices finished.
 */
export function buildSampleBundles({ hasLongNames, completedCount }) {
  const entries = Object.entries(SAMPLE_INSTALLS).map(([name, sample]) => {
    const bundle =
      name === 'reference'
        ? buildBundle({ ...sample, status: 'in_progress' }, { nowMs: NOW_MS, completedCount })
        : buildBundle(sample, { nowMs: NOW_MS });
    if (hasLongNames) lengthenNames(bundle);
    return [name, bundle];
  });
  return Object.fromEntries(entries);
}

function lengthenNames({ install: { site }, devices, signature }) {
  Object.assign(site, LONG_SITE, { name: `${site.name} at Westfield Southcenter, Lower Level` });
  devices.forEach((device, index) => {
    device.label += ' behind the north-east loading dock';
    if (signature) signature.readBack[index].label = device.label;
  });
}
