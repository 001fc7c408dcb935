import { failWithServerError } from '../../fakes/faults';
import { showAnswer } from './assistant';
import { stallGuideDownload } from './faults';

async function showContents(app, launchOptions) {
  await app.launch(launchOptions);
  await app.show({ name: 'Guide' });
}

const createSearchState = (query, expectedText) => async (app) => {
  await showContents(app);
  await app.typeText('guide:search', query);
  await app.waitForText(...expectedText);
};

const createSectionState = (sectionId) => async (app) => {
  await app.launch();
  await app.show({ name: 'GuideSection', params: { sectionId } });
};

/** What a converted manual has and the sample guide lacks. */
const CONVERTED_BODY = `Update the firmware from [the downloads page](https://corvane.example/downloads):

\`\`\`
corvane-flash --port /dev/serial/by-id/usb-Corvane_GW200_B81F04A27C10-if00 --baud 115200
\`\`\`

> **Tip:** a full update takes two minutes.

| | |
| - | - |
| Supply | 24 V AC&#xA;12 V DC |
| Cable | 1.5 mm² |

| Model | Voltage | Inputs | Relays | Radio | Notes |
| - | - | - | - | - | - |
| GW-200 | 24 V | 6 | | LoRa | Indoor only |`;

async function showConvertedSection(app) {
  const { guide } = app.content;
  const section = { ...guide.sections[0], title: 'Firmware', body: CONVERTED_BODY };
  await app.launch({ guide: { ...guide, sections: [section] } });
  await app.show({ name: 'GuideSection', params: { sectionId: section.id } });
}

const createDownloadState = (breakFakes) => async (app) => {
  await showContents(app, { downloadedNames: [] });
  breakFakes(app);
  await app.tap('guide:download.action');
};

export const GUIDE_STATES = {
  'guide-contents': showContents,
  'guide-search-results': createSearchState('common wire', [
    'guide:resultCount_other',
    { count: '' },
  ]),
  'guide-search-no-match': createSearchState('parking', ['guide:noMatch.title']),
  'guide-section': createSectionState('thermostat-terminals'),
  'guide-table': createSectionState('error-codes'),
  'guide-converted-section': showConvertedSection,
  async 'guide-cited-passage'(app) {
    await showAnswer(app);
    await app.tap('assistant:openCitation', { title: '' });
  },
  async 'guide-image-zoom'(app) {
    await createSectionState('thermostat-terminals')(app);
    await app.tap('guide:enlargeImage', { description: '' });
  },
  'guide-section-missing': createSectionState('withdrawn-section'),
  'guide-not-downloaded': (app) => showContents(app, { downloadedNames: [] }),
  'guide-downloading': createDownloadState(stallGuideDownload),
  'guide-download-failed': createDownloadState(({ api }) => {
    api.getGuide = failWithServerError;
  }),
};
