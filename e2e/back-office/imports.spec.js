import { readFile } from 'node:fs/promises';

import { ACCOUNTS } from '../../dev/seed/accounts.js';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { expect, test } from '../support/fixtures.js';
import { OfficePage } from './pages/OfficePage.js';

async function downloadFile(page, linkName) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: linkName }).click();
  const download = await downloadEvent;
  return readFile(await download.path(), 'utf8');
}

async function previewFile(page, content) {
  const file = { name: 'march.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await page.getByLabel('CSV file').setInputFiles(file);
  await page.getByRole('button', { name: 'Preview import' }).click();
}

async function openPage(openBackOffice, path) {
  const page = await openBackOffice();
  await page.goto(path);
  return page;
}

async function downloadInstallsSample(page) {
  const content = await downloadFile(page, 'Download sample');
  return content.replaceAll('technician@example.com', ACCOUNTS.technician.email);
}

test('imports the installs sample after a preview', async ({ openBackOffice }) => {
  const page = await openPage(openBackOffice, '/office/installs');
  await page.getByRole('link', { name: 'Import', exact: true }).click();
  await new OfficePage(page).expectAccessible();

  await previewFile(page, await downloadInstallsSample(page));
  await expect(page.getByRole('row', { name: /Café Olé #12/ })).toContainText('10 devices');
  await new OfficePage(page).expectAccessible();
  await page.getByRole('button', { name: 'Import 3 installs' }).click();

  await expect(page.getByRole('status').first()).toHaveText('3 installs added.');
  await expect(page.getByRole('link', { name: 'Café Olé #12' })).toBeVisible();
});

test('asks about an unknown header and an ambiguous date', async ({ openBackOffice }) => {
  const page = await openPage(openBackOffice, '/office/imports/installs');
  const sample = await downloadInstallsSample(page);

  await previewFile(page, sample.replace('Site', 'Restaurant').replace('2027-03-16', '03/04/2027'));
  await new OfficePage(page).expectAccessible();
  await page.getByLabel('Restaurant').selectOption('name');
  await page.getByRole('button', { name: 'Use these columns' }).click();
  await page.getByRole('link', { name: 'day/month/year' }).click();

  await expect(page.getByRole('row', { name: /Cedar Street Market/ })).toContainText('3 Apr 2027');
});

test('Back shows an import’s preview, and once confirmed, its result', async ({
  openBackOffice,
}) => {
  const page = await openPage(openBackOffice, '/office/imports/installs');
  await previewFile(page, await downloadInstallsSample(page));
  await page.getByRole('link', { name: 'Cancel' }).click();

  await page.goBack();
  await page.getByRole('button', { name: 'Import 3 installs' }).click();
  await page.waitForURL('/office/installs');
  await page.goBack();

  await expect(page.getByRole('heading', { name: 'march.csv is already imported' })).toBeVisible();
});

test('Back to a rejected form shows the form', async ({ openBackOffice }) => {
  const page = await openPage(openBackOffice, '/office/imports/installs');
  await page.getByRole('button', { name: 'Preview import' }).click();
  await expect(page.getByText('Choose a CSV file')).toBeVisible();
  await page.getByRole('link', { name: 'Cancel' }).click();

  await page.goBack();

  await expect(page.getByRole('button', { name: 'Preview import' })).toBeVisible();
});

test('exports the installed devices', async ({ openBackOffice }) => {
  const page = await openPage(openBackOffice, '/office/installs?status=approved');
  await page.getByText('Export', { exact: true }).click();

  const content = await downloadFile(page, /^Devices/);

  const { site, devices } = SAMPLE_INSTALLS.approved;
  const lines = content.split('\r\n');
  expect(lines.filter((line) => line.startsWith(`"${site.name}"`))).toHaveLength(devices.length);
});
