import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { CheckoutPage } from '../pages/CheckoutPage.js';
import { SitesPage } from '../pages/SitesPage.js';
import { SurveyPage } from '../pages/SurveyPage.js';
import { expect, test } from '../support/fixtures.js';
import { getSampleSurveys } from '../support/sampleSurvey.js';
import { AccountsPage } from './pages/AccountsPage.js';
import { InstallsPage } from './pages/InstallsPage.js';
import { OfficePage } from './pages/OfficePage.js';
import { ReviewPage } from './pages/ReviewPage.js';

const ADMIN = { email: 'admin@maker.example', password: 'first admin password' };
const TECHNICIAN = {
  displayName: 'Inés Calderón',
  email: 'ines@maker.example',
  password: 'invited technician password',
  role: 'technician',
};
const SITE_NAME = 'Café Olé #12';
const [GATEWAY, THERMOSTAT] = getSampleSurveys(SAMPLE_INSTALLS.small);

const SERIALS_CSV = `Serial,Equipment type\n${GATEWAY.serial},Gateway\n${THERMOSTAT.serial},Thermostat\n`;
const INSTALLS_CSV =
  'Site,Address,City,Contact name,Date,Technician email,Gateways,Thermostats\n' +
  `${SITE_NAME},220 Alder St,Portland,Renée Muñoz,2027-03-15,${TECHNICIAN.email},1,1\n`;

function runCli(server, commandArguments, input) {
  const env = { ...process.env, ...server.env };
  execFileSync(process.execPath, ['server/src/cli/index.js', ...commandArguments], { env, input });
}

async function importCsv(page, sectionName, content) {
  const office = new OfficePage(page);
  await office.openSection(sectionName);
  await office.content
    .getByRole('link', { name: /^Import/ })
    .first()
    .click();
  const file = { name: 'import.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await page.getByLabel('CSV file').setInputFiles(file);
  await office.pressButton('Preview import');
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await expect(office.successNotice).toContainText('added');
}

test.use({ isSeeded: false });

test('a maker goes from an empty database to a handover report', async ({
  server,
  phone,
  openBackOffice,
}) => {
  test.slow();
  const survey = new SurveyPage(phone);
  const checkout = new CheckoutPage(phone);

  await test.step('create the admin and publish the guide and templates', () => {
    runCli(
      server,
      ['create-admin', '--email', ADMIN.email, '--name', 'Admin', '--password-stdin'],
      ADMIN.password,
    );
    runCli(server, ['import-guide', 'dev/seed/guide']);
    runCli(server, ['import-templates', 'dev/seed/templates.json']);
  });

  const office = await openBackOffice(ADMIN);
  const review = new ReviewPage(office);

  await test.step('invite a technician, and import serials and installs', async () => {
    const invitationUrl = await new AccountsPage(office).inviteAccount(TECHNICIAN);
    await importCsv(office, 'Device registry', SERIALS_CSV);
    await importCsv(office, 'Installs', INSTALLS_CSV);
    await new AccountsPage(phone.page).setPassword(invitationUrl, TECHNICIAN.password);
  });

  await test.step('survey and sign offline, then commission and submit', async () => {
    await phone.signIn(TECHNICIAN);
    await new SitesPage(phone).openSite(SITE_NAME);
    await phone.setAirplaneMode(true);
    for (const [label, { entries }] of [
      ['Gateway 1', GATEWAY],
      ['Thermostat 1', THERMOSTAT],
    ]) {
      await survey.openDevice(label);
      await survey.answerSteps(entries);
      await survey.getButton('Commission').click();
      await survey.leaveSurvey();
    }
    await checkout.openCheckout();
    await checkout.enterManagerName('Renée Muñoz');
    await checkout.sign();
    await expect(checkout.getStatus('2 devices need signal to be commissioned')).toBeVisible();
    await phone.setAirplaneMode(false);
    await checkout.submitButton.click();
    await expect(checkout.getStatus('Awaiting review')).toBeVisible();
  });

  await test.step('return the install', async () => {
    await review.openReview(SITE_NAME);
    await review.returnInstall('One setpoint to correct.', [
      { deviceLabel: 'Thermostat 1', stepLabel: 'Heat', comment: 'The order says 19 °C.' },
    ]);
    await expect(checkout.getStatus('One setpoint to correct.')).toBeVisible();
  });

  await test.step('fix the flagged step and submit again', async () => {
    await survey.getButton('Go back').click();
    await survey.getButton('Fix next step').click();
    await survey.getField('Heat').fill('19');
    await survey.leaveSurvey();
    await checkout.openCheckout();
    await checkout.submitButton.click();
    await expect(checkout.getStatus('Awaiting review')).toBeVisible();
  });

  await test.step('approve the install', async () => {
    await review.openReview(SITE_NAME);
    await expect(review.getChangesSinceReturn()).toContainText('19 °C');
    await review.approveInstall();
    await expect(checkout.getStatus('Approved')).toBeVisible();
  });

  await test.step('download the handover report', async () => {
    const installs = new InstallsPage(office);
    await installs.openInstall(SITE_NAME);
    const report = await installs.downloadReport();
    expect(report.suggestedFilename()).toBe('Handover report - Café Olé 12 - 2027-03-15.pdf');
    expect(await readFile(await report.path(), 'latin1')).toMatch(/^%PDF-/);
  });
});
