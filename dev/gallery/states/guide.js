import { failWithServerError } from '../../fakes/faults';
import { showAnswer } from './assistant';
import { stallGuideDownload } from './faults';

async function showContents(app, launchOptions) {
  await app.launch(launchOptions);
  await app.show({ name: 'Guide' });
}

const createSearchState = (query) => async (app) => {
  await showContents(app);
  await app.typeText('guide:search', query);
};

const createSectionState = (sectionId) => async (app) => {
  await app.launch();
  await app.show({ name: 'GuideSection', params: { sectionId } });
};

const createDownloadState = (breakFakes) => async (app) => {
  await showContents(app, { downloadedNames: [] });
  breakFakes(app);
  await app.tap('guide:download.action');
};

export const GUIDE_STATES = {
  'guide-contents': showContents,
  'guide-search-results': createSearchState('common wire'),
  'guide-search-no-match': createSearchState('parking'),
  'guide-section': createSectionState('thermostat-terminals'),
  'guide-table': createSectionState('error-codes'),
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
