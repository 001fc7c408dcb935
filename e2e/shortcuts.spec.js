import { SAMPLE_INSTALLS } from '../dev/seed/installs.js';
import { SitesPage } from './pages/SitesPage.js';
import { SurveyPage } from './pages/SurveyPage.js';
import { expect, test } from './support/fixtures.js';
import { getSampleSurveys } from './support/sampleSurvey.js';
import { getServerBundle } from './support/serverBundle.js';

const { site } = SAMPLE_INSTALLS.reference;
const SENSORS = getSampleSurveys(SAMPLE_INSTALLS.reference).filter(
  ({ equipmentType }) => equipmentType === 'temp_sensor',
);

async function openSiteOffline(phone) {
  await phone.signIn();
  await new SitesPage(phone).openSite(site.name);
  await phone.setAirplaneMode(true);
  return new SurveyPage(phone);
}

test('a batch commissioned offline reaches the server, and a relaunch keeps the open step', async ({
  phone,
  server,
}) => {
  const survey = await openSiteOffline(phone);
  await survey.getButton('Scan a batch, Temperature sensors · 6').click();
  await survey.scanBatch(SENSORS);
  await survey.getButton('Commission 6 ready devices').click();
  await survey.openDevice('Electrical room');
  await survey.jumpToStep('Note');
  await survey.getField('Note (optional)').pressSequentially('Breaker 14, panel B');
  await survey.getText(/· Saved$/).waitFor();

  await phone.openApp();
  await expect(survey.getField('Note (optional)')).toHaveValue('Breaker 14, panel B');
  await phone.setAirplaneMode(false);

  const getBoundSerials = async () => {
    const { devices } = await getServerBundle(server, site.name);
    return devices.map(({ serial }) => serial).filter(Boolean);
  };
  await expect.poll(getBoundSerials).toEqual(SENSORS.map(({ serial }) => serial));
});

test('offline, the next device follows Commission and copies the finished one', async ({
  phone,
}) => {
  const [first, second] = SENSORS;
  const survey = await openSiteOffline(phone);
  await survey.openDevice(first.label);
  await survey.answerSteps(first.entries);
  await survey.commissionDevice();
  await survey.getHeading(second.label).waitFor();
  await survey.scanBarcode(second.serial);

  await survey.copyAllAnswers();

  await survey.getButton('Close camera').click();
  await survey.pressBack();
  await expect(survey.getField('High alarm')).toHaveValue('5');
});
