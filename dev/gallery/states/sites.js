import { downloadInstall } from '@store/thunks';

import { failWithServerError, waitForever } from '../../fakes/faults';
import { stallGuideDownload } from './faults';

const NOTHING_DOWNLOADED = { downloadedNames: [] };
const MOSTLY_DOWNLOADED = { downloadedNames: ['reference', 'inProgress', 'returned', 'submitted'] };

const createListState = (launchOptions) => async (app) => {
  await app.launch(launchOptions);
  await app.show();
};

const createSearchState = (query) => async (app) => {
  await createListState(MOSTLY_DOWNLOADED)(app);
  await app.tap('sites:search.open');
  await app.typeText('sites:search.label', query);
};

export const SITES_STATES = {
  'sites-loading': createListState({
    ...NOTHING_DOWNLOADED,
    apiOverrides: { getInstalls: waitForever },
  }),
  'sites-list': createListState({
    downloadedNames: [...MOSTLY_DOWNLOADED.downloadedNames, 'small'],
    completedCount: 8,
  }),
  async 'sites-list-end'(app) {
    await createListState(MOSTLY_DOWNLOADED)(app);
    await app.scrollToEnd();
  },
  'sites-download-all': createListState({ downloadedNames: ['returned'] }),
  'sites-empty': createListState({ ...NOTHING_DOWNLOADED, bundles: [] }),
  'sites-load-failed': createListState({
    ...NOTHING_DOWNLOADED,
    apiOverrides: { getInstalls: failWithServerError },
  }),
  async 'sites-offline'(app) {
    await app.launch({ downloadedNames: ['reference', 'returned'] });
    app.setOnline(false);
    await app.addPhoto('Dining room', 'thermostat-photos', 'thermostat-wiring');
    await app.addPhoto('Dining room', 'thermostat-photos', 'control-board');
    await app.show();
  },
  async 'sites-downloading'(app) {
    await createListState(NOTHING_DOWNLOADED)(app);
    stallGuideDownload(app);
    await app.tap('sites:reminder.action_other');
  },
  async 'sites-download-failed'(app) {
    await app.launch({ downloadedNames: ['returned', 'inProgress', 'small'] });
    app.api.getBundle = failWithServerError;
    await Promise.allSettled([app.dispatch(downloadInstall({ installId: app.installId }))]);
    await app.show();
    await app.scrollToControl(app.bundle.install.site.name);
  },
  'sites-search': createSearchState('ma'),
  'sites-search-no-match': createSearchState('Spokane'),
};
