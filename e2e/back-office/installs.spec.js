import { ACCOUNTS } from '../../dev/seed/accounts.js';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { expect, test } from '../support/fixtures.js';
import { listSidewaysScrolls } from '../support/sidewaysScrolls.js';
import { InstallsPage } from './pages/InstallsPage.js';

const SITE = { name: 'Pine Deli', addressLine: '9 Pine St', city: 'Kent', contactName: 'Lee Wu' };

test('creates an install with planned devices at a new site', async ({ openBackOffice }) => {
  const installs = new InstallsPage(await openBackOffice());
  await installs.openSection('Installs');
  await installs.followLink('New install');
  await installs.expectAccessible();
  await installs.followLink('New site');
  await installs.fillSite(SITE);
  await installs.pressButton('Create site');

  await installs.fillInstall({
    technician: ACCOUNTS.unassignedTechnician,
    scheduledDate: '2030-03-04',
    deviceCounts: { Gateways: 1, Thermostats: 2 },
  });
  await installs.expectAccessible();
  await installs.pressButton('Create install');

  await expect(installs.content).toContainText('Mon 4 Mar 2030 · Priya Nair');
  await expect(installs.getRow('Thermostat 2')).toBeVisible();
  await installs.expectAccessible('dark');
});

test('a search keeps the status filter', async ({ openBackOffice }) => {
  const installs = new InstallsPage(await openBackOffice());
  await installs.openSection('Installs');
  await installs.expectAccessible();
  await installs.getField('Status').selectOption('Assigned');

  await installs.searchList('Olympia');

  await expect(installs.content).toContainText('Nothing matches “Olympia”');
  await installs.followLink('Clear filters');
  await expect(installs.getRow('Maple Market')).toBeVisible();
});

test('the history lists each change', async ({ openBackOffice }) => {
  const installs = new InstallsPage(await openBackOffice());
  await installs.openInstall(SAMPLE_INSTALLS.inProgress.site.name);

  await installs.followLink('Reassign');
  await expect(installs.content).toContainText('Work is under way.');
  await installs.expectAccessible();
  await installs.chooseTechnician(ACCOUNTS.unassignedTechnician);
  await installs.pressButton('Reassign anyway');
  await installs.followLink('Reschedule');
  await installs.expectAccessible();
  await installs.getField('New date').fill('2030-03-04');
  await installs.pressButton('Reschedule');
  await installs.followLink('Add device');
  await installs.expectAccessible();
  await installs.getField('Name').fill('Proofing cabinet');
  await installs.pressButton('Add device');
  await installs.followLink('Remove Dough cooler');
  await installs.expectAccessible();
  await installs.getField('Reason').fill('The cooler was sold.');
  await installs.pressButton('Remove device');

  await expect(installs.getHistory().getByRole('listitem')).toContainText([
    /Device removed\s+Dough cooler: The cooler was sold/,
    /Device added\s+Proofing cabinet/,
    /Rescheduled\s+Mon 4 Mar 2030/,
    /Reassigned\s+Priya Nair/,
  ]);
});

test('a rejected site keeps its text and focuses the error', async ({ openBackOffice }) => {
  const sites = new InstallsPage(await openBackOffice());
  await sites.openSection('Sites');
  await sites.expectAccessible();
  await sites.followLink(SAMPLE_INSTALLS.reference.site.name);
  await sites.expectAccessible();
  await sites.followLink('Edit site');

  await sites.getField('Access notes').fill('Ring twice.');
  await sites.getField('City').clear();
  await sites.pressButton('Save site');

  await expect(sites.getField('City')).toHaveAccessibleDescription('Enter the city.');
  await expect(sites.getField('City')).toBeFocused();
  await expect(sites.getField('Access notes')).toHaveValue('Ring twice.');
  await sites.expectAccessible('dark');
});

test('the list and its tabs fit a tablet', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.setViewportSize({ width: 768, height: 1024 });

  for (const view of ['awaitingReview', 'active']) {
    await page.goto(`/office/installs?view=${view}`);
    expect(await listSidewaysScrolls(page), view).toEqual([]);
  }
});
