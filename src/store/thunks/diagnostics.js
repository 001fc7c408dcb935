import { getOutboxItems } from '@repositories/storage/tables.js';

import { renderFailed } from '../diagnosticLog.js';
import { selectSyncStatus } from '../selectors/index.js';

function describeInstalls(tables) {
  return Object.values(tables.installs)
    .filter(({ id, bundlePath }) => bundlePath || getOutboxItems(tables, id).length > 0)
    .map(
      ({ id, summary, lastSyncedAt }) =>
        `${id}: ${summary.status}, revision ${summary.revision}, synced ${lastSyncedAt}, ` +
        `${getOutboxItems(tables, id).length} unsent`,
    );
}

/** A row's text can contain an answer, so the log has only its key and length. */
const describeUnreadableRow = ({ id, reason, text }) =>
  `${id}: ${reason}, ${text?.length ?? 0} characters`;

const describeCondition = ({ type, count, error }) =>
  [type, count, error?.code].filter(Boolean).join(', ');

/** Opens the system's share sheet with the diagnostic log. It works with no account open. */
export const shareDiagnosticLog =
  () =>
  async (_dispatch, getState, { system, diagnosticLog }) => {
    const state = getState();
    const sections = {
      Sync: selectSyncStatus(state).conditions.map(describeCondition),
      'Unreadable rows': Object.values(state.tables.unreadableRows).map(describeUnreadableRow),
      Installs: describeInstalls(state.tables),
      Events: diagnosticLog.getEvents(),
    };
    const paragraphs = Object.entries(sections).map(([title, lines]) =>
      [`${title}:`, ...(lines.length > 0 ? lines : ['none'])].join('\n'),
    );
    const heading = `Lineset ${system.appVersion} on ${system.platformName}`;
    await system.shareText([heading, ...paragraphs].join('\n\n'));
  };

export const logRenderError = (error) => async (dispatch) => {
  dispatch(renderFailed(error));
};
