import { evaluateInstall } from '../../../domain/evaluation.js';
import { getBundle } from '../installs/bundle.js';
import { listUnclearedInstalls } from './queue-queries.js';
import { isReadyForReview } from './rules.js';

/** Online phones come first, and then the installs that were heard from last. */
export const MAX_READY_INSTALL_COUNT = 50;

async function listReadyDevices(client, installId) {
  const bundle = await getBundle(client, installId);
  return evaluateInstall(bundle)
    .devices.filter((evaluation) => isReadyForReview(bundle, evaluation))
    .map(({ device }) => device);
}

/**
 * Returns a function that lists the installs in progress, each with its `readyDevices`, and says
 * whether it `hasMore` that it did not evaluate. The queue page polls it, so it evaluates an install
 * again only when the install has a new revision.
 */
export function createReadyInstallLister({ pool }) {
  let previousInstalls = [];

  return async function listReadyInstalls() {
    const installs = [];
    const candidates = await listUnclearedInstalls(pool, MAX_READY_INSTALL_COUNT + 1);
    for (const install of candidates.slice(0, MAX_READY_INSTALL_COUNT)) {
      const unchanged = previousInstalls.find(
        ({ id, revision }) => id === install.id && revision === install.revision,
      );
      const readyDevices = unchanged?.readyDevices ?? (await listReadyDevices(pool, install.id));
      installs.push({ ...install, readyDevices });
    }
    previousInstalls = installs;
    return {
      readyInstalls: installs.filter(({ readyDevices }) => readyDevices.length > 0),
      hasMore: candidates.length > MAX_READY_INSTALL_COUNT,
    };
  };
}
