import { readFile, truncate } from 'node:fs/promises';

import { ACCOUNTS } from '../../seed/accounts.js';
import { SAMPLE_INSTALLS } from '../../seed/installs.js';
import { SEEDED_SERIALS } from '../../seed/serials.js';
import { resolveProjectPath } from '../../support/paths.js';

async function previewFile(page, name, text) {
  const buffer = Buffer.from(text);
  await page.locator('[type="file"]').setInputFiles({ name, mimeType: 'text/csv', buffer });
  await page.getByRole('button', { name: 'Preview import' }).click();
}

/** The sample schedule's own technician has no account, which is an error in each row. */
function previewSample(kind, technicianEmail = 'technician@example.com') {
  return async (page) => {
    const name = `${kind}.csv`;
    const sample = await readFile(
      resolveProjectPath(`server/src/features/imports/samples/${name}`),
      'utf8',
    );
    await previewFile(page, name, sample.replaceAll('technician@example.com', technicianEmail));
  };
}

/** Previews a schedule that moves an install which has not started, and one which has. */
async function previewChanges(page) {
  const lines = [SAMPLE_INSTALLS.small, SAMPLE_INSTALLS.inProgress].map(
    ({ site }) =>
      `${site.name},${site.addressLine},${site.city},${site.contactName},2027-03-15,${ACCOUNTS.unassignedTechnician.email},1,2`,
  );
  const header = 'Site,Address,City,Contact name,Date,Technician email,Gateways,Thermostats';
  await previewFile(page, 'schedule.csv', [header, ...lines].join('\n'));
}

async function flagFirstPhoto(page) {
  await page.getByTitle('Click to flag this spot').first().click();
  await page.getByRole('button', { name: 'Out of focus' }).click();
}

/** Truncates the file of a photo of the install whose page is open. */
async function damagePhoto(page, { pool, mediaStore }) {
  const { rows } = await pool.query(
    'SELECT file_name FROM media WHERE install_id = $1 AND device_id IS NOT NULL ORDER BY captured_at LIMIT 1',
    [page.url().split('/').at(-1)],
  );
  await truncate(mediaStore.getUploadPath(rows[0].file_name), 100);
}

async function returnToPreview(page) {
  await page.waitForURL((url) => !url.pathname.includes('/imports/'));
  await page.goBack();
}

const pressButton = (name) => (page) => page.getByRole('button', { name }).click();

const fillField = (label, text) => (page) => page.getByLabel(label, { exact: true }).fill(text);

/** Withdraws the problems of the install whose page is open, which leaves their photos unowned. */
async function withdrawFindings(page, { pool }) {
  await pool.query(
    "UPDATE incidents SET withdrawn_at = now() WHERE install_id = $1 AND kind = 'finding'",
    [page.url().split('/').at(-1)],
  );
}

/**
 * Each page's path under /office, followed by the steps that lead from there to the page. A step is
 * the name of a link, or a function of the Playwright page and the server's context.
 */
export const ROUTES = {
  'sign-in': ['/sign-in'],
  overview: ['/'],
  'first-reviews': ['/', 'Approved first time'],
  'review-queue': ['/reviews'],
  review: ['/reviews', SAMPLE_INSTALLS.submitted.site.name],
  'review-exceptions': ['/reviews', SAMPLE_INSTALLS.withExceptions.site.name],
  'review-on-site': ['/reviews', SAMPLE_INSTALLS.inProgress.site.name],
  'review-flagged': ['/reviews', SAMPLE_INSTALLS.submitted.site.name, flagFirstPhoto],
  'review-damaged-photo': ['/installs', SAMPLE_INSTALLS.returned.site.name, damagePhoto, 'Review'],
  'flag-reasons': ['/flag-reasons'],
  'flag-reason': ['/flag-reasons', 'Out of focus'],
  installs: ['/installs'],
  'installs-awaiting-review': ['/installs?view=awaitingReview'],
  'install-left-early': ['/installs', SAMPLE_INSTALLS.leftEarly.site.name],
  install: ['/installs', SAMPLE_INSTALLS.returned.site.name],
  'install-cancel': ['/installs', SAMPLE_INSTALLS.small.site.name, 'Cancel install'],
  'installs-bulk-move': ['/installs/bulk?action=move&view=due&isAllSelected=on'],
  'installs-bulk-preview': [
    '/installs/bulk?action=move&view=all&isAllSelected=on',
    pressButton('Preview'),
  ],
  'install-reassign': ['/installs', SAMPLE_INSTALLS.inProgress.site.name, 'Reassign'],
  'install-site-choice': ['/installs/new'],
  'install-new': ['/installs/new', SAMPLE_INSTALLS.small.site.name],
  questions: ['/questions'],
  question: ['/questions', 'Reply and teach the assistant'],
  'question-gaps': ['/questions/gaps'],
  sites: ['/sites'],
  site: ['/sites', SAMPLE_INSTALLS.reference.site.name],
  'site-new': ['/sites/new'],
  registry: ['/registry'],
  'registry-faulty': [`/registry/${SEEDED_SERIALS.thermostat.at(-1)}`],
  'import-installs': ['/imports/installs'],
  'import-installs-errors': ['/imports/installs', previewSample('installs')],
  'import-installs-preview': [
    '/imports/installs',
    previewSample('installs', ACCOUNTS.technician.email),
  ],
  'import-installs-changes': ['/imports/installs', previewChanges],
  'import-accounts': ['/imports/accounts'],
  'import-accounts-preview': ['/imports/accounts', previewSample('accounts')],
  'import-serials': ['/imports/serials'],
  'import-serials-preview': ['/imports/serials', previewSample('serials')],
  published: ['/published'],
  'published-guide': ['/published/guide/1/thermostat-terminals'],
  'guide-draft': ['/drafts/guide'],
  'guide-upload': ['/drafts/guide/upload'],
  'guide-editor': ['/drafts/guide/sections/thermostat-terminals'],
  'guide-chapter': ['/drafts/guide/chapters/thermostat-terminals'],
  surveys: ['/drafts/surveys'],
  'survey-new-step': ['/drafts/surveys/thermostat/new-step'],
  'survey-identifier': ['/drafts/surveys/thermostat/steps/thermostat-id'],
  'survey-wiring': ['/drafts/surveys/thermostat/steps/thermostat-heat-pump-wiring'],
  'survey-setpoint': ['/drafts/surveys/thermostat/steps/thermostat-cool-setpoint'],
  'survey-photo': ['/drafts/surveys/thermostat/steps/thermostat-photos'],
  'survey-check': ['/drafts/surveys/thermostat/steps/thermostat-cool-check'],
  'published-templates': ['/published/templates/1'],
  accounts: ['/accounts'],
  account: ['/accounts', ACCOUNTS.technician.displayName],
  'account-edit': ['/accounts', ACCOUNTS.technician.displayName, 'Edit account'],
  'account-new': ['/accounts/new'],
  'api-keys': ['/api-keys'],
  'api-key-new': ['/api-keys/new'],
  audit: ['/audit'],
  'not-found': ['/missing'],
  // These change the sample data, so they come last.
  'review-removed-device': [
    '/installs',
    SAMPLE_INSTALLS.inProgress.site.name,
    'Remove Dough cooler',
    fillField('Reason', 'The cooler was sold.'),
    pressButton('Remove device'),
    'Review',
  ],
  'review-other-photos': [
    '/installs?view=all',
    SAMPLE_INSTALLS.withExceptions.site.name,
    withdrawFindings,
    'Review',
  ],
  'install-cancelled': [
    '/installs',
    SAMPLE_INSTALLS.small.site.name,
    'Cancel install',
    fillField('Reason', 'The store is closed for a remodel.'),
    pressButton('Cancel install'),
  ],
  'guide-review': [
    '/drafts/guide/sections/thermostat-terminals',
    fillField('Title', 'Thermostat terminals and wires'),
    pressButton('Save to draft'),
    'Review and publish',
  ],
  'surveys-review-cancelled-install': [
    '/drafts/surveys/thermostat/steps/thermostat-photos/delete',
    pressButton('Delete'),
    'Review and publish',
  ],
  'import-applied': [
    '/imports/serials',
    previewSample('serials'),
    pressButton(/^Import \d/),
    returnToPreview,
  ],
  'api-key': ['/api-keys/new', fillField('Name', 'Corvane Cloud'), pressButton('Create key')],
};
