import { formatRolloutCsv, planRollout, ROLLOUT_TECHNICIANS } from '../../dev/seed/rollout/plan.js';
import { insertAccount } from '../../server/src/features/accounts/queries.js';
import {
  addCalendarDays,
  getToday,
  getWeekStart,
} from '../../server/src/infrastructure/calendar.js';
import { expect, test } from '../support/fixtures.js';
import { InstallsPage } from './pages/InstallsPage.js';

const TODAY = getToday();
/** Two Mondays. The other sample installs are all due before them. */
const [MOVED_WEEK, LATER_WEEK] = [14, 21].map((dayCount) =>
  addCalendarDays(getWeekStart(TODAY), dayCount),
);

const isInWeek =
  (monday) =>
  ({ scheduledDate }) =>
    getWeekStart(scheduledDate) === monday;

async function importVisits(office, visits, changeCount) {
  await office.page.goto('/office/imports/installs');
  const buffer = Buffer.from(formatRolloutCsv(visits));
  await office
    .getField('Excel or CSV file')
    .setInputFiles({ name: 'rollout.csv', mimeType: 'text/csv', buffer });
  await office.pressButton('Preview import');
  await office.pressButton(`Import ${changeCount} installs`);
  await expect(office.successNotice).toBeVisible();
}

function getWeekBar({ content }, monday) {
  return content.locator(`.chart a[href*="from=${monday}"]`);
}

test('a planner imports a rollout, moves a week, cancels a site and reads the figures', async ({
  openBackOffice,
  server,
}) => {
  for (const technician of ROLLOUT_TECHNICIANS)
    await insertAccount(server.context.pool, technician);
  const visits = planRollout(TODAY);
  const movedVisits = visits.filter(isInWeek(MOVED_WEEK));
  const laterWeekCount = visits.filter(isInWeek(LATER_WEEK)).length + movedVisits.length - 1;
  // The sample visit that ended early yesterday is overdue too.
  const overdueCount = visits.filter(({ scheduledDate }) => scheduledDate < TODAY).length + 1;
  const office = new InstallsPage(await openBackOffice());

  await importVisits(office, visits, visits.length);
  const newVisits = visits.map((visit) =>
    movedVisits.includes(visit)
      ? { ...visit, scheduledDate: addCalendarDays(visit.scheduledDate, 7) }
      : visit,
  );
  await importVisits(office, newVisits, movedVisits.length);
  await office.searchList(movedVisits[0].site.name);
  await office.followLink(movedVisits[0].site.name);
  await office.followLink('Cancel install');
  await office.getField('Reason').fill('The store is closing.');
  await office.pressButton('Cancel install');
  await office.openSection('Overview');

  await expect(office.content.getByRole('link', { name: `Overdue ${overdueCount}` })).toBeVisible();
  await expect(getWeekBar(office, MOVED_WEEK)).toHaveAccessibleName(/: 0 of 0 approved/);
  await expect(getWeekBar(office, LATER_WEEK)).toHaveAccessibleName(
    new RegExp(`: 0 of ${laterWeekCount} approved`),
  );
  await office.expectAccessible();

  await getWeekBar(office, LATER_WEEK).click();
  await office.getField('Select this page').check();
  await office.getField(`All ${laterWeekCount} that match`).check();
  await office.expectAccessible();
  await office.pressButton('Move');
  await office.content.getByRole('spinbutton', { name: 'Days' }).fill('-7');
  await office.pressButton('Preview');
  await office.pressButton(`Move ${laterWeekCount} installs`);
  await office.openSection('Overview');

  await expect(getWeekBar(office, MOVED_WEEK)).toHaveAccessibleName(
    new RegExp(`: 0 of ${laterWeekCount} approved`),
  );
});
