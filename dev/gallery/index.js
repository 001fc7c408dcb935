import { createRoot } from 'react-dom/client';

import App from '../../App';
import { AppDriver } from './AppDriver';
import GalleryIndex from './GalleryIndex';
import { findLayoutProblems } from './layoutProblems';
import { SIMULATED_ERROR_MESSAGE } from './states/app';
import { MAIN_STATE_IDS, STATES } from './states/index';
import { VARIANTS } from './variants';

const splash = document.getElementById('splash');
const contentRequest = fetch('/content.json').then((response) => response.json());
let root = null;
let driver = null;

function renderRoot(element) {
  const onCaughtError = (error) =>
    error.message !== SIMULATED_ERROR_MESSAGE && console.error(error);
  root = createRoot(document.getElementById('root'), { onCaughtError });
  root.render(element);
}

function hideSplash() {
  splash.hidden = true;
}

/** Replaces the page's app with a new one, and resolves once that has reached the state. */
async function showState(stateId, variantName = 'standard') {
  root?.unmount();
  await driver?.close();
  splash.hidden = false;
  driver = new AppDriver({
    content: await contentRequest,
    variant: VARIANTS[variantName],
    renderApp: (appProps) => renderRoot(<App {...appProps} onReady={hideSplash} />),
  });
  await STATES[stateId](driver);
  await driver.waitForLayout();
}

const query = new URLSearchParams(location.search);
if (query.has('state')) {
  showState(query.get('state'), query.get('variant') ?? undefined);
} else {
  hideSplash();
  renderRoot(<GalleryIndex />);
}

window.linesetGallery = {
  stateIds: Object.keys(STATES),
  mainStateIds: MAIN_STATE_IDS,
  showState,
  findLayoutProblems,
};
