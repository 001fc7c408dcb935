import { evaluateInstall } from '../../../domain/evaluation.js';
import { getBundle } from '../installs/bundle.js';
import { listUnclearedInstalls } from './queue-queries.js';
import { isReadyForReview } from './rules.js';

/** The number of installs that one page evaluates. */
export const READY_PAGE_SIZE = 50;

async function listReadyDevices(client, installId) {
  const bundle = await getBundle(client, installId);
  return evaluateInstall(bundle)
    .devices.filter((evaluation) => isReadyForReview(bundle, evaluation))
    .map(({ device }) => device);
}

/**
 * Returns a function that evaluates one page of the installs in progress, and lists those that have
 * `readyDevices`. The queue page polls it, so it evaluates an install again only when the install has
 * a new revision.
 * @returns {(pageNumber: number) =>
 *   Promise<{ installs: object[], pageNumber: number, hasNextPage: boolean }>}
 */
export function createReadyInstallLister({ pool }) {
  const installsByPageNumber = new Map();

  return async function listReadyInstalls(pageNumber) {
    const offset = (pageNumber - 1) * READY_PAGE_SIZE;
    const candidates = await listUnclearedInstalls(pool, { offset, limit: READY_PAGE_SIZE + 1 });
    // Clearing devices shortens the list, so an open page can cease to exist.
    if (candidates.length === 0 && pageNumber > 1) return listReadyInstalls(1);

    const previousInstalls = installsByPageNumber.get(pageNumber) ?? [];
    const installs = [];
    for (const install of candidates.slice(0, READY_PAGE_SIZE)) {
      const unchanged = previousInstalls.find(
        ({ id, revision }) => id === install.id && revision === install.revision,
      );
      const readyDevices = unchanged?.readyDevices ?? (await listReadyDevices(pool, install.id));
      installs.push({ ...install, readyDevices });
    }
    installsByPageNumber.set(pageNumber, installs);
    return {
      installs: installs.filter(({ readyDevices }) => readyDevices.length > 0),
      pageNumber,
      hasNextPage: candidates.length > READY_PAGE_SIZE,
    };
  };
}
