import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createAccessToken } from '../../server/src/features/accounts/access-tokens.js';
import { revokeAccountSessions } from '../../server/src/features/accounts/queries.js';
import { createSecret, hashSecret } from '../../server/src/features/accounts/secrets.js';
import {
  deactivateAccount,
  reactivateAccount,
} from '../../server/src/features/accounts/service.js';
import { issueAuthorizationCode } from '../../server/src/features/accounts/sessions.js';
import { removeDevice } from '../../server/src/features/device-removal/service.js';
import { getBundle } from '../../server/src/features/installs/bundle.js';
import { updateTechnicians } from '../../server/src/features/installs/schedule-queries.js';
import { changeInstall } from '../../server/src/features/installs/write.js';
import { verifyMediaFiles } from '../../server/src/features/media/integrity.js';
import { findMedia } from '../../server/src/features/media/queries.js';
import { publishGuide, publishTemplates } from '../../server/src/features/publishing/index.js';
import { replyToQuestion } from '../../server/src/features/questions/replies.js';
import { sendAdvice } from '../../server/src/features/reviews/flags.js';
import { approveInstall, returnInstall } from '../../server/src/features/reviews/service.js';
import {
  cancelInstall,
  reassignInstall,
  undoCancellation,
} from '../../server/src/features/scheduling/service.js';
import { REDIRECT_URI } from '../../server/test/support/environment.js';
import * as factories from '../../server/test/support/factories.js';
import { connectPlatform } from '../../server/test/support/platform.js';
import { TEMPLATE_STEPS } from '../../server/test/support/template.js';
import { startTestServer } from '../../server/test/support/test-server.js';
import { backUpServer, restoreServer } from './databaseRestore.js';
import { createInstallBackups } from './installBackups.js';
import { upgradeRelease1Server } from './release1Server.js';
import { cleanUpAgedFiles, damageFile, readOptionalFile, readStoredFiles } from './storedFiles.js';

// Runs the real server on a temporary database, and the commands that backend.js sends it.

const GUIDE_DIRECTORY = fileURLToPath(new URL('../fixtures/guide', import.meta.url));

let server;
let context;
let reviewer;
let installBackups;

const createReviewer = () => factories.createTestAccount(context, { role: 'reviewer' });
const createReviewerCommand = (service) => (input) =>
  service(context, { ...input, actorId: reviewer.id });

const COMMANDS = {
  async startServer() {
    server = await startTestServer();
    context = server.context;
    await publishGuide(context, GUIDE_DIRECTORY);
    reviewer = await createReviewer();
    installBackups = await createInstallBackups(context);
    return server.url;
  },
  async stopServer() {
    await server?.close();
    server = null;
  },

  createAccount: (fields) => factories.createTestAccount(context, fields),
  registerSerial: () => factories.registerSerial(context),

  async createInstall({ technicianId, deviceCount = 2, scheduledDate }) {
    const installId = await factories.createInstall(context, technicianId, scheduledDate);
    const deviceIds = [];
    while (deviceIds.length < deviceCount) {
      deviceIds.push(await factories.createOfficeDevice(context, installId));
    }
    return { installId, deviceIds };
  },

  /** Returns what the browser hands back after the account has signed in. */
  async authorize(accountId) {
    const grant = { codeVerifier: createSecret(), redirectUri: REDIRECT_URI };
    const codeChallenge = hashSecret(grant.codeVerifier);
    const code = await issueAuthorizationCode(context, { ...grant, accountId, codeChallenge });
    return { type: 'success', code, ...grant };
  },
  createExpiredToken: (account) => createAccessToken(context, account, '-1m'),
  revokeSessions: (accountId) => revokeAccountSessions(context.pool, accountId),
  deactivateAccount: createReviewerCommand(deactivateAccount),
  reactivateAccount: createReviewerCommand(reactivateAccount),

  approveInstall: createReviewerCommand(approveInstall),
  returnInstall: createReviewerCommand(returnInstall),
  flagStep: createReviewerCommand((serverContext, { installId, actorId, ...flag }) =>
    sendAdvice(serverContext, { installId, actorId, flags: [flag] }),
  ),
  cancelInstall: createReviewerCommand(cancelInstall),
  undoCancellation: createReviewerCommand(undoCancellation),
  removeDevice: createReviewerCommand(removeDevice),
  replyToQuestion: createReviewerCommand((serverContext, { reply: text, ...target }) =>
    replyToQuestion(serverContext, target, { text, seenMessageCount: Infinity }),
  ),

  async sendCheckIns(items) {
    const platform = await connectPlatform(server);
    await platform.saveCheckIns(items).expect(200);
  },
  async disconnectPlatform() {
    await context.pool.query('UPDATE api_keys SET revoked_at = now()');
  },

  /** Publishes the test template's steps that `fieldsByStepId` names, with those fields changed. */
  async publishTemplate(fieldsByStepId) {
    const steps = TEMPLATE_STEPS.filter(({ id }) => id in fieldsByStepId).map((step) => ({
      ...step,
      ...fieldsByStepId[step.id],
    }));
    const filePath = path.join(context.config.mediaDirectory, 'template.json');
    await fs.writeFile(filePath, JSON.stringify({ steps }));
    return publishTemplates(context, filePath, { shouldMoveInstalls: true });
  },

  /** Resolves to the ids of the accounts whose phones the server notified. */
  async reassignInstall(input) {
    const accountIds = [];
    const addAccountId = ({ accountId }) => accountIds.push(accountId);
    context.events.on('notification', addAccountId);
    try {
      await createReviewerCommand(reassignInstall)(input);
      return accountIds;
    } finally {
      context.events.off('notification', addAccountId);
    }
  },

  /** Makes every former assignee's assignment have ended 8 days ago. */
  async endGracePeriod(installId) {
    await context.pool.query(
      `UPDATE installs SET assignment_ends = (
         SELECT coalesce(jsonb_object_agg(account_id, format_instant(now() - interval '8 days')), '{}')
         FROM jsonb_object_keys(assignment_ends) AS account_id)
       WHERE id = $1`,
      [installId],
    );
  },

  /** Stores a note as the upgrade leaves one that release 1 saved with its clock a year ahead. */
  async storeFutureNote({ installId, deviceId, value, authorId }) {
    const version = { time: Date.now() + 365 * 24 * 60 * 60 * 1000 };
    await context.pool.query(
      `INSERT INTO answers (install_id, device_id, step_id, value, updated_at, version, author_id)
       VALUES ($1, $2, 'note', $3, $4, $5, $6)`,
      [installId, deviceId, JSON.stringify(value), new Date(), version, authorId],
    );
  },

  /** Reassigns in any status, unless the install is unknown or has that assignee. */
  async forceAssignment({ installId, technicianId }) {
    const bundle = await getBundle(context.pool, installId);
    if (!bundle || bundle.install.technicianId === technicianId) return;
    await changeInstall(context, { installId, actorId: reviewer.id }, async (client) => {
      await updateTechnicians(client, [{ installId, technicianId }]);
      return { type: 'reassigned' };
    });
  },

  /** Damages a stored file, and by default lets the server detect that. */
  async damageMedia({ installId, mediaId, damage = 'empty', isDetected = true }) {
    const { fileName } = await findMedia(context.pool, installId, mediaId);
    await damageFile(context.mediaStore.getUploadPath(fileName), damage);
    if (isDetected) await verifyMediaFiles(context, installId);
  },

  /** Does what the server's periodic check of its files does. */
  verifyMedia: (installId) => verifyMediaFiles(context, installId),
  cleanUpAgedFiles: (fileNames) => cleanUpAgedFiles(context, fileNames),
  readStoredFiles: (fileNames) => readStoredFiles(context, fileNames),

  async listFileNames(installIds) {
    const query = 'SELECT file_name FROM media WHERE install_id = ANY ($1)';
    return (await context.pool.query(query, [installIds])).rows.map((row) => row.file_name);
  },

  backUpInstalls: (installIds) => installBackups.backUpInstalls(installIds),
  restoreInstalls: (options) => installBackups.restoreInstalls(options),
  backUpServer: () => backUpServer(server),
  async restoreServer(directory) {
    server = await restoreServer(server, directory);
    context = server.context;
  },
  async upgradeRelease1Server() {
    server = await upgradeRelease1Server(server);
    context = server.context;
    reviewer = await createReviewer();
  },

  getBundle: (installId) => getBundle(context.pool, installId),

  async listQuestions(installId) {
    const query = 'SELECT id, text, status FROM questions WHERE install_id = $1 ORDER BY text';
    return (await context.pool.query(query, [installId])).rows;
  },

  /** Lists the text of every question, and of every message that a technician wrote. */
  async listTechnicianTexts(installId) {
    const query = `SELECT text FROM questions WHERE install_id = $1
      UNION ALL SELECT text FROM messages WHERE install_id = $1 AND NOT is_from_team`;
    return (await context.pool.query(query, [installId])).rows.map(({ text }) => text);
  },

  /** Returns the stored file in Base64, or null when the server has no such media or file. */
  async readMedia({ installId, mediaId }) {
    const media = await findMedia(context.pool, installId, mediaId);
    if (!media) return null;
    return (
      (await readOptionalFile(context.mediaStore.getUploadPath(media.fileName), 'base64')) ?? null
    );
  },
};

process.on('message', async ({ id, name, input }) => {
  try {
    process.send({ id, result: await COMMANDS[name](input) });
  } catch (error) {
    process.send({ id, error: { name: error.name, code: error.code, message: error.message } });
  }
});
process.once('disconnect', COMMANDS.stopServer);
process.send(Object.keys(COMMANDS));
